import { isIPv6 } from 'node:net';
import { resolve } from 'node:path';
import envPaths from 'env-paths';
import ipaddr from 'ipaddr.js';
import * as z from 'zod';
import { choice } from '../../rules/fields.js';
import { OperatorError } from './errors.js';

const wholeNumber = (min, max) => {
  const message = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(message).int(message).min(min, message).max(max, message);
};
const address = (protocol, example) =>
  z.url({ protocol, error: `must be an address such as ${example}` });
const webAddress = (example) =>
  address(/^https?$/, example).transform((url) => url.replace(/\/+$/, ''));
const list = z
  .string()
  .transform((text) => text.split(/[\s,]+/).filter(Boolean))
  .default([]);

/** Each is read from WATCHPOST_ plus its name in capitals: `dataDir` is WATCHPOST_DATA_DIR. */
const schema = z.object({
  port: wholeNumber(0, 65_535).default(4400),
  host: z.string().default('127.0.0.1'),
  publicUrl: webAddress('https://watchpost.example.com')
    .refine((url) => new URL(url).href === `${new URL(url).origin}/`, 'must have no path')
    .optional(),
  dataDir: z
    .string()
    .transform((path) => resolve(path))
    .default(envPaths('watchpost', { suffix: '' }).data),
  databaseUrl: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be an address such as postgres://user@host/watchpost')
    .optional(),
  trustProxy: list.refine(
    (entries) => entries.every((entry) => ipaddr.isValid(entry) || ipaddr.isValidCIDR(entry)),
    'must be addresses or ranges, such as 127.0.0.1 or 10.0.0.0/8',
  ),
  logLevel: choice('', ['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  googleClientIds: list,
  googleIssuer: webAddress('https://accounts.google.com').default('https://accounts.google.com'),
  signUp: choice('', ['open', 'invited']).default('open'),
  signUpDomains: list,
  outboundAllow: list,
  ingestRate: wholeNumber(0, 1_000_000).default(10_000),
  keepEvents: wholeNumber(1, 1_000_000).default(1000),
  keepEventDays: wholeNumber(1, 3650).default(30),
  ntfyUrl: webAddress('https://ntfy.example.com')
    .refine((url) => !/[?#@]/.test(url), 'must have no password or query, since members see it')
    .transform((url) => new URL(url).href.replace(/\/$/, ''))
    .optional(),
  smtpUrl: address(/^smtps?$/, 'smtp://user:password@mail.example.com:587').optional(),
  mailFrom: z.string().optional(),
  aiUrl: webAddress('http://127.0.0.1:11434/v1').optional(),
  aiModel: z.string().optional(),
  aiKey: z.string().optional(),
  metricsToken: z
    .string()
    .regex(/^[!-~]{16,}$/, 'must be at least 16 characters, with no spaces')
    .optional(),
  heartbeatUrl: address(/^https?$/, 'https://status.example.com/ping/watchpost').optional(),
});

const variableOf = (name) => `WATCHPOST_${name.replace(/[A-Z]/g, '_$&').toUpperCase()}`;

export function readSettings(env) {
  const given = Object.keys(schema.shape).map((name) => [
    name,
    env[variableOf(name)]?.trim() || undefined,
  ]);
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (error) {
    const [{ path, message }] = error.issues;
    throw new OperatorError(`${variableOf(path[0])} ${message.trim()}`);
  }
  return {
    ...data,
    publicUrl: data.publicUrl ?? localUrl(data.host, data.port),
    outboundAllow: [...data.outboundAllow, ...(data.ntfyUrl ? [hostAndPort(data.ntfyUrl)] : [])],
  };
}

function hostAndPort(url) {
  const { hostname, port, protocol } = new URL(url);
  return `${hostname}:${port || (protocol === 'https:' ? 443 : 80)}`;
}

export function localUrl(host, port) {
  const reachable = ['0.0.0.0', '::'].includes(host) ? '127.0.0.1' : host;
  return `http://${isIPv6(reachable) ? `[${reachable}]` : reachable}:${port}`;
}
