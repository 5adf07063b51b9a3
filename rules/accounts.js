import * as z from 'zod';
import { choice, line } from './fields.js';
import { LENGTHS } from './limits.js';
import { MINUTE } from './time.js';

/** The phone app's fixed scheme, followed by the same paths as the web app has. */
export const PHONE_APP_URL = 'watchpost://app';

/** Only failures count, so any number of people may share an address. */
export const FAILED_TRIES = { max: 30, within: MINUTE };

export const displayName = line('Your name', LENGTHS.displayName);
export const ownName = z.object({ displayName });

const deviceName = line('Device name', LENGTHS.name).optional();
const token = z.string('token must be the text at the end of the link').trim();

export const linkToken = z.object({ token });
export const linkSignIn = z.object({ token, displayName: displayName.optional(), deviceName });
export const inviteSignUp = z.object({ token, displayName, deviceName });

export const googleStart = z.object({ client: choice('client', ['web', 'phone']) });

export const googleProof = z.object({
  idToken: z.string('idToken must be an ID token from Google').trim(),
  verifier: z.string('verifier must be text').optional(),
});

export const googleSignIn = googleProof.extend({ invite: token.optional(), deviceName });

const ADDRESS = /^(?:(https?):\/\/)?(\[[\da-f:.]+\]|[\p{L}\d._-]+)(?::(\d{1,5}))?(?:[/?#]\S*)?$/u;
const USUAL_PORTS = { http: '80', https: '443' };

const isBareMachine = (host) => /^(localhost|[\d.]+|\[.*\])$/.test(host);

/**
 * A server's origin, from its address as people type or paste it, or undefined. With no scheme it
 * is HTTPS, except for localhost and IP addresses, which seldom have a certificate.
 */
export function originOf(address) {
  const [, typedScheme, host, port] = ADDRESS.exec(address.trim().toLowerCase()) ?? [];
  if (!host) return undefined;
  const scheme = typedScheme ?? (isBareMachine(host) ? 'http' : 'https');
  return `${scheme}://${host}${port && port !== USUAL_PORTS[scheme] ? `:${port}` : ''}`;
}

export const serverAddress = z
  .string()
  .refine(originOf, 'Enter an address such as watchpost.example.com')
  .transform(originOf);

export const isLoopback = (origin) =>
  /^https?:\/\/(([^/]+\.)?localhost|127(\.\d+){3}|\[::1\])(:\d+)?$/i.test(origin);
