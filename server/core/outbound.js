import { lookup } from 'node:dns';
import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { isIP, isIPv6 } from 'node:net';
import ipaddr from 'ipaddr.js';
import { SECOND } from '../../rules/time.js';
import { withDeadline } from './deadline.js';
import { invalid } from './errors.js';
import { version } from './product.js';

const CLIENTS = { 'http:': http, 'https:': https };
const MAX_REDIRECTS = 5;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

export class BlockedAddress extends Error {
  constructor(host) {
    super(
      `${host} is a private address. The operator can allow it by adding ${host} to WATCHPOST_OUTBOUND_ALLOW`,
    );
  }
}

const withoutBrackets = (host) => host.replace(/^\[(.*)\]$/, '$1');

// The only part of IPv6 that is given out on the internet.
const GLOBAL_IPV6 = ipaddr.parseCIDR('2000::/3');

/** Whether an IP address is an ordinary one of the internet, however it is spelt. */
export function isPublicAddress(text) {
  const address = ipaddr.process(text);
  return address.range() === 'unicast' && (address.kind() === 'ipv4' || address.match(GLOBAL_IPV6));
}

/**
 * The only way to call an address that a member supplied. It judges the addresses that the
 * connection itself resolves, so a name that changes its answer gains nothing. Each of
 * `allowedHosts` is a name or an address, for every port or with one.
 */
export function createOutbound(allowedHosts) {
  const allowed = new Set(allowedHosts.map((host) => withoutBrackets(host.toLowerCase())));

  function mayCall(url, address) {
    const port = url.port || (url.protocol === 'https:' ? 443 : 80);
    const names = [withoutBrackets(url.hostname), address];
    const isAllowed = (name) =>
      allowed.has(name) || allowed.has(isIPv6(name) ? `[${name}]:${port}` : `${name}:${port}`);
    return isPublicAddress(address) || names.some(isAllowed);
  }

  const guardedLookup = (url) => (host, options, done) =>
    lookup(host, { ...options, all: true }, (error, found) => {
      if (error) return done(error);
      const callable = found.filter(({ address }) => mayCall(url, address));
      if (callable.length === 0) return done(new BlockedAddress(host));
      return options.all
        ? done(null, callable)
        : done(null, callable[0].address, callable[0].family);
    });

  async function sendOnce(url, { method, headers, body, signal }) {
    const client = CLIENTS[url.protocol];
    if (!client) throw new Error('Only http and https addresses can be called');
    // Node looks up no address that is given as one.
    const host = withoutBrackets(url.hostname);
    if (isIP(host) && !mayCall(url, host)) throw new BlockedAddress(host);
    const call = client.request(url, {
      method,
      headers: { 'user-agent': `Watchpost/${version}`, ...headers },
      lookup: guardedLookup(url),
      agent: false,
      signal,
    });
    // A switch of protocols comes as an upgrade, and would otherwise be no answer at all.
    call.on('upgrade', (response, socket) => {
      socket.destroy();
      call.emit('response', response);
    });
    const [response] = await once(call.end(body), 'response');
    response.destroy();
    return response;
  }

  async function follow(first, options) {
    let url = first;
    for (let hops = 0; hops <= MAX_REDIRECTS; hops += 1) {
      const { statusCode: status, headers } = await sendOnce(url, options);
      if (options.method !== 'GET' || !REDIRECT_STATUSES.includes(status) || !headers.location) {
        const retryAfter = headers['retry-after'];
        return { status, ok: status >= 200 && status < 300, ...(retryAfter && { retryAfter }) };
      }
      url = new URL(headers.location, url);
    }
    throw new Error(`More than ${MAX_REDIRECTS} redirects`);
  }

  return {
    /** Resolves to `{status, ok, retryAfter?}`; the body is never read. Only a GET follows redirects. */
    request: (address, { method = 'GET', timeout = 10 * SECOND, signal, ...options } = {}) =>
      withDeadline(timeout, signal, (limit) =>
        follow(new URL(address), { ...options, method, signal: limit }),
      ),

    /** Lets a form refuse a blocked address early. A name that does not resolve yet passes. */
    async assertCallable(address) {
      const url = new URL(address);
      const error = await new Promise((done) =>
        guardedLookup(url)(withoutBrackets(url.hostname), { all: true }, done),
      );
      if (error instanceof BlockedAddress) throw invalid(error.message);
    },
  };
}
