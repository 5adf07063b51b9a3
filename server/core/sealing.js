import { hash } from 'node:crypto';

// `secret` is random and long, so a plain hash turns it into a key.
const keyFrom = (secret) => hash('sha256', `seal:${secret}`, 'buffer');

/** Encrypts a JSON value, so that only whoever holds `secret` can read it. */
export async function seal(value, secret) {
  const { CompactEncrypt } = await import('jose/jwe/compact/encrypt');
  return new CompactEncrypt(Buffer.from(JSON.stringify(value)))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(keyFrom(secret));
}

/** Resolves to undefined for any secret but the one that sealed it. */
export async function unseal(sealed, secret) {
  const { compactDecrypt } = await import('jose/jwe/compact/decrypt');
  const opened = await compactDecrypt(sealed, keyFrom(secret)).catch(() => undefined);
  return opened && JSON.parse(Buffer.from(opened.plaintext).toString());
}
