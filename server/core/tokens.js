import { hash, randomBytes } from 'node:crypto';
import { v7 } from 'uuid';

/**
 * A UUID that sorts by its time, for rows that come in floods. Their index entries then share a
 * few pages, where random ids would have each transaction rewrite a page for each row.
 */
export const newOrderedId = () => v7();

export const newToken = () => randomBytes(32).toString('base64url');

/** Hex, because Sentry's SDKs refuse a key with a hyphen in it. */
export const newIngestKey = () => randomBytes(16).toString('hex');

/** Tokens are random and long, so a fast hash is enough to make a stolen table useless. */
export const sha256 = (text) => hash('sha256', text);

export const bearerToken = (header) => /^bearer +(\S+) *$/i.exec(header ?? '')?.[1];
