import { pick } from 'es-toolkit/object';
import { TABLES } from '../../db/catalog.js';
import { listFormerMembers } from '../scope/formerMembers.js';
import { listMembers } from '../scope/members.js';
import { liveMemberships } from '../scope/membership.js';
import { listProjects } from '../scope/projects.js';
import { exportedRow, listOf } from './exportedRecords.js';
import { jsonStream } from './jsonStream.js';

const FORMAT_VERSION = 1;

const heading = ({ clock }, kind) => ({
  format: `watchpost-${kind}`,
  version: FORMAT_VERSION,
  exportedAt: new Date(clock.now()),
});

const readRow = async ({ db }, table, id) =>
  exportedRow(
    table,
    await db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirstOrThrow(),
  );

/** The lists that the catalog names under `key`, each made by `listFor(table)`. */
const listsIn = (key, listFor) =>
  Object.fromEntries(
    TABLES.filter((table) => table[key]).map((table) => [table[key], listFor(table)]),
  );

export async function exportWorkspace(ctx, workspaceId) {
  const projects = await listProjects(ctx, workspaceId);
  const owners = { workspaceId: [workspaceId], projectId: projects.map(({ id }) => id) };
  return jsonStream(
    {
      ...heading(ctx, 'workspace'),
      workspace: await readRow(ctx, 'workspaces', workspaceId),
      members: (await listMembers(ctx, workspaceId)).map(({ displayName, email, ...row }) => ({
        ...exportedRow('memberships', row),
        displayName,
        email,
      })),
      formerMembers: await listFormerMembers(ctx, workspaceId),
      projects: projects.map((row) => exportedRow('projects', row)),
    },
    listsIn('inWorkspaceExport', ({ name, ownedBy }) =>
      listOf(ctx, name, pick(owners, [ownedBy[0]])),
    ),
  );
}

/** What they wrote in a workspace that they have left is the workspace's, and is left out. */
export async function exportAccount(ctx, userId) {
  const memberships = await liveMemberships(ctx.db)
    .selectAll('memberships')
    .select('workspaces.name')
    .where('userId', '=', userId)
    .execute();
  const workspaceIds = memberships.map(({ workspaceId }) => workspaceId);
  const projects = await Promise.all(workspaceIds.map((id) => listProjects(ctx, id)));
  const owners = { workspaceId: workspaceIds, projectId: projects.flat().map(({ id }) => id) };
  return jsonStream(
    {
      ...heading(ctx, 'account'),
      profile: await readRow(ctx, 'users', userId),
      memberships: memberships.map(({ name, ...row }) => ({
        ...exportedRow('memberships', row),
        name,
      })),
    },
    listsIn('inAccountExport', ({ name, ownedBy, author }) =>
      author
        ? listOf(ctx, name, pick(owners, [ownedBy[0]]), { [author]: userId })
        : listOf(ctx, name, { userId: [userId] }),
    ),
  );
}
