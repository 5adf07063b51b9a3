import * as z from 'zod';
import { line } from './fields.js';
import { LENGTHS } from './limits.js';

export const displayName = line('Your name', LENGTHS.displayName);

export const linkSignIn = z.object({
  token: z.string('The sign-in link has no token'),
  displayName: displayName.optional(),
});
