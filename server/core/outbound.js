import { lookup } from 'node:dns';
import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { isIP } from 'node:net';
import ipaddr from 'ipaddr.js';
import { SECOND } from '../../rules/time.js';
import { version } from './product.js';

const MAX_REDIRECTS = 5;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

export class BlockedAddress extends Error {
  constructor(host) {
    super(
      `${host} is a private address. The operator can allow it by adding ${host} to WATCHPOST_OUTBOUND_ALLOW`,
    );
  }
}

const withoutBrackets = (host) => host.replace(/^\[|\]$/g, '');

/**
 * The only way to call an address that a member supplied. It judges the addresses that the
 * connection itself resolves, so a name that changes its answer gains nothing.
 */
export function createOutbound(allowedHosts) {
  const allowed = new Set(allowedHosts.map((host) => withoutBrackets(host.toLowerCase())));
  const mayCall = (host, address) =>
    allowed.has(host) || allowed.has(address) || ipaddr.process(address).range() === 'unicast';

  function guardedLookup(host, options, done) {
    lookup(host, { ...options, all: true }, (error, found) => {
      if (error) return done(error);
      const callable = found.filter(({ address }) => mayCall(host, address));
      if (callable.length === 0) return done(new BlockedAddress(host));
      return options.all
        ? done(null, callable)
        : done(null, callable[0].address, callable[0].family);
    });
  }

  function assertLiteralCallable(url) {
    const host = withoutBrackets(url.hostname);
    if (isIP(host) && !mayCall(host, host)) throw new BlockedAddress(host);
  }

  async function sendOnce(url, { method, headers, body, signal }) {
    assertLiteralCallable(url);
    const call = (url.protocol === 'https:' ? https : http).request(url, {
      method,
      headers: { 'user-agent': `Watchpost/${version}`, ...headers },
      lookup: guardedLookup,
      agent: false,
      signal,
    });
    const [response] = await once(call.end(body), 'response');
    response.destroy();
    return response;
  }

  return {
    /** Resolves to `{status, ok}`; the body is never read. Only a GET follows redirects. */
    async request(address, { method = 'GET', timeout = 10 * SECOND, ...options } = {}) {
      const signal = AbortSignal.timeout(timeout);
      let url = new URL(address);
      for (let hops = 0; hops <= MAX_REDIRECTS; hops += 1) {
        const { statusCode: status, headers } = await sendOnce(url, { ...options, method, signal });
        if (method !== 'GET' || !REDIRECT_STATUSES.includes(status) || !headers.location) {
          return { status, ok: status >= 200 && status < 300 };
        }
        url = new URL(headers.location, url);
      }
      throw new Error(`More than ${MAX_REDIRECTS} redirects`);
    },

    /** Lets a form refuse a blocked address early. A name that does not resolve yet passes. */
    async assertCallable(address) {
      const url = new URL(address);
      const error = await new Promise((done) =>
        guardedLookup(withoutBrackets(url.hostname), { all: true }, done),
      );
      if (error instanceof BlockedAddress) throw error;
    },
  };
}
