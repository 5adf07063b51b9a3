import { can } from '../../../rules/permissions.js';
import { archived, forbidden, notFound } from '../../core/errors.js';
import { bearerToken } from '../../core/tokens.js';
import { authenticate } from '../accounts/sessions.js';
import { survivorOf } from '../alerts/parts.js';
import { wasApplied } from '../appliedWrites.js';
import { authenticateBuild } from '../deploys/tokens.js';
import {
  findMembership,
  findMembershipByProject,
  findMembershipByRecord,
} from '../scope/membership.js';

// Every route declares one of these rules. Its `check(ctx, request)` refuses the call, or
// resolves to the caller: `{userId, sessionId}` and, for members, `{workspaceId, role}` and
// `{projectId}` where the record has one.

/** Needs no credentials, or checks a single-purpose token of its own. */
export const anyone = { kind: 'anyone', check: async () => ({}) };

export const signedIn = {
  kind: 'signedIn',
  check: (ctx, { headers }) => authenticate(ctx, bearerToken(headers.authorization)),
};

/** The route finds its project by ingest key, wherever its protocol carries that. */
export const ingestKey = { kind: 'ingestKey', check: anyone.check };

/** A build tool. The caller is `{projectId, workspaceId}`. */
export const deployToken = {
  kind: 'deployToken',
  check: (ctx, { headers }) => authenticateBuild(ctx, bearerToken(headers.authorization)),
};

function memberRule({ table, permission, evenIfArchived = false, givesItUp = false }, find) {
  return {
    kind: 'member',
    table,
    permission,
    evenIfArchived,
    async check(ctx, request) {
      const session = await signedIn.check(ctx, request);
      const id = request.params.id.toLowerCase();
      const membership = /^[\da-f-]{36}$/.test(id) && (await find(ctx, session.userId, id));
      if (!membership) throw notFound('That record');
      const isAllowed =
        can(membership.role, permission) ||
        (givesItUp && (await wasApplied(ctx, session.userId, request.headers['idempotency-key'])));
      if (!isAllowed) throw forbidden('Your role does not allow this');
      if (membership.archived && permission !== 'read' && !evenIfArchived) throw archived();
      return { ...session, ...membership };
    },
  };
}

/**
 * `:id` is a workspace. `givesItUp` is for a `write` that costs its caller the permission: a key
 * that they have used lets them through, since `writeOnce` then only repeats its answer or refuses.
 */
export const inWorkspace = (permission, options) =>
  memberRule({ table: 'workspaces', permission, ...options }, findMembership);

/** `:id` is a row of a table that has a `workspaceId` and no project. */
export const onWorkspaceRecord = (table, permission) =>
  memberRule({ table, permission }, (ctx, userId, id) =>
    findMembershipByRecord(ctx, userId, table, id),
  );

/**
 * `:id` is a row of a table that has a `projectId`. An archived project can only be read. A merged
 * alert's id stands for the alert that took it in.
 */
export const onProjectRecord = (table, permission, options) =>
  memberRule({ table, permission, ...options }, async (ctx, userId, id) => {
    const membership = await findMembershipByProject(ctx, userId, table, id);
    // Whoever deletes a merged id means less than the alert that it now stands for.
    if (membership || table !== 'alerts' || permission === 'deleteAlert') return membership;
    const survivorId = await survivorOf(ctx, id);
    const ofSurvivor = await findMembershipByProject(ctx, userId, table, survivorId);
    return ofSurvivor && { ...ofSurvivor, id: survivorId };
  });

/** `:id` is a project. */
export const inProject = (permission, options) => onProjectRecord('projects', permission, options);
