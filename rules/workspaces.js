import * as z from 'zod';
import { editOf } from './edits.js';
import { choice, id, line, timeZone } from './fields.js';
import { LENGTHS } from './limits.js';
import { INVITABLE_ROLES } from './permissions.js';

export const workspaceName = line('Workspace name', LENGTHS.workspaceName);
export const projectName = line('Project name', LENGTHS.projectName);

export const newWorkspace = z.object({
  id: id().optional(),
  name: workspaceName,
  projectName,
  timeZone: timeZone.default('UTC'),
});

export const workspaceEdit = editOf({ name: workspaceName, timeZone });

export const newProject = z.object({ id: id().optional(), name: projectName });
export const projectEdit = editOf({ name: projectName });

const MAX_GRACE_HOURS = 90 * 24;
const GRACE_HELP = `graceHours must be a whole number from 0 to ${MAX_GRACE_HOURS}`;

export const keyRotation = z.object({
  graceHours: z.coerce
    .number(GRACE_HELP)
    .int(GRACE_HELP)
    .min(0, GRACE_HELP)
    .max(MAX_GRACE_HOURS, GRACE_HELP)
    .default(0),
});

/** The body of a change of role. Ownership moves only by transfer. */
export const grantedRole = z.object({ role: choice('Role', INVITABLE_ROLES) });

export const newInvite = grantedRole.extend({ id: id().optional() });

export const newOwner = z.object({ userId: id('userId') });

export function inviteStatus({ usedAt, revokedAt, expiresAt }, now) {
  if (usedAt) return 'used';
  if (revokedAt) return 'revoked';
  return expiresAt > now ? 'open' : 'expired';
}

export const WHY_INVITE_IS_CLOSED = {
  used: 'This invite was already used. Each link works once, so ask for a new one',
  revoked: 'This invite was revoked. Ask the workspace’s owner for a new one',
  expired: 'This invite has expired. Links last 7 days, so ask for a new one',
};
