import { hash, randomBytes } from 'node:crypto';

export const newToken = () => randomBytes(32).toString('base64url');

/** Hex, because Sentry's SDKs refuse a key with a hyphen in it. */
export const newIngestKey = () => randomBytes(16).toString('hex');

/** Tokens are random and long, so a fast hash is enough to make a stolen table useless. */
export const sha256 = (text) => hash('sha256', text);

export const bearerToken = (header) => /^bearer +(\S+) *$/i.exec(header ?? '')?.[1];
