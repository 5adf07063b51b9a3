import * as z from 'zod';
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

export const newInvite = z.object({ role: choice('Role', INVITABLE_ROLES) });
