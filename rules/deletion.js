import * as z from 'zod';
import { line } from './fields.js';
import { DAY, HOUR } from './time.js';

/** The promise on the receipt. The purge itself starts at once, or at the server's next start. */
export const ACCOUNT_GONE_WITHIN = 30 * DAY;

/** The workspaces that go along with the account. Nobody else may be in them. */
export const accountDeletion = z.object({
  workspaceIds: z.array(z.guid().toLowerCase()).default([]),
});

/** How long a search for a customer is kept, since it holds their address or id. */
export const ERASURE_LIFETIME = HOUR;

export const ERASURE_STATES = ['counting', 'counted', 'erasing', 'erased'];

/** A mail program copies an address as `Ann Lee <ann@x.io>` or `mailto:ann@x.io`. */
const bareAddress = (text) => /(?:<|^mailto:)([^\s<>]+@[^\s<>]+)>?$/i.exec(text)?.[1] ?? text;

export const newErasure = z.object({
  identifier: line('The e-mail address or id', { min: 1, max: 254 }).transform(bareAddress),
});
