import { randomUUID } from 'node:crypto';
import { versionTaken } from '../../../rules/releases.js';
import { conflict } from '../../core/errors.js';
import { isDuplicateKey } from '../../db/failures.js';
import { acceptedChanges } from '../edits.js';
import { lockProject } from '../scope/locks.js';
import { publishRecord } from '../views.js';
import { readRelease, releaseView } from './reads.js';

const releasedAtOf = ({ state, releasedAt }, now) =>
  state === 'released' ? (releasedAt ?? now) : null;

async function save(tx, statement, { id, workspaceId, version }, event) {
  try {
    await statement.execute();
  } catch (error) {
    throw isDuplicateKey(error) ? conflict(versionTaken(version)) : error;
  }
  publishRecord(tx, workspaceId, event, releaseView, await readRelease(tx, id));
}

/** `fields` are those of `newRelease`. */
export async function createRelease(tx, { workspaceId, projectId }, fields) {
  const now = tx.clock.now();
  const release = {
    state: 'planned',
    ...fields,
    id: fields.id ?? randomUUID(),
    workspaceId,
    projectId,
    releasedAt: releasedAtOf(fields, now),
    createdAt: now,
    revision: 1,
  };
  await save(tx, tx.db.insertInto('releases').values(release), release, 'release:new');
  return { id: release.id };
}

export async function editRelease(tx, { id, projectId }, edit) {
  await lockProject(tx, projectId);
  const before = await readRelease(tx, id);
  const changes = acceptedChanges(releaseView, before, edit);
  if (Object.keys(changes).length === 0) return;
  const release = { ...before, ...changes };
  const update = tx.db
    .updateTable('releases')
    .set({
      ...changes,
      releasedAt: releasedAtOf(release, tx.clock.now()),
      revision: before.revision + 1,
    })
    .where('id', '=', id);
  await save(tx, update, release, 'release:update');
}
