import { createPrivateKey, createPublicKey, generateKeyPairSync, sign } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';

export const CLIENT_ID = 'watchpost.apps.example';

const encode = (part) => Buffer.from(JSON.stringify(part)).toString('base64url');

/** By way of PEM: on Node 20, exporting a generated key object as a JWK can deadlock. */
export function newKeyPair() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  return { publicKey: createPublicKey(publicKey), privateKey: createPrivateKey(privateKey) };
}

/**
 * An OpenID issuer on loopback, with discovery, keys and a sign-in page. It signs with Node's own
 * crypto, so that the server's library is not checked against itself. Its page signs in `person`,
 * or refuses when that is null. `env` points a server at it, and `isDown` makes it answer 503.
 */
export async function startIssuer(t, now = Date.now) {
  const keys = newKeyPair();
  const jwk = { ...keys.publicKey.export({ format: 'jwk' }), kid: 'one', alg: 'RS256', use: 'sig' };

  function mint(claims, { key = keys.privateKey, header } = {}) {
    const iat = Math.floor(now() / 1000);
    const usual = { iss: issuer.url, aud: CLIENT_ID, iat, exp: iat + 3600, ...issuer.person };
    const signed = `${encode({ alg: 'RS256', kid: 'one', ...header })}.${encode({ ...usual, ...claims })}`;
    return `${signed}.${sign('sha256', Buffer.from(signed), key).toString('base64url')}`;
  }

  function answerFor({ client_id: aud, response_type: type, scope, nonce, state }) {
    const isWellFormed = type === 'id_token' && scope.split(' ').includes('openid') && nonce;
    if (!isWellFormed) return { error: 'invalid_request', state };
    return issuer.person
      ? { id_token: mint({ aud, nonce }), state }
      : { error: 'access_denied', state };
  }

  const http = createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url, issuer.url);
    if (issuer.isDown) return response.writeHead(503).end();
    if (pathname === '/authorize') {
      const query = Object.fromEntries(searchParams);
      const location = `${query.redirect_uri}#${new URLSearchParams(answerFor(query))}`;
      return response.writeHead(302, { location }).end();
    }
    const documents = {
      '/.well-known/openid-configuration': {
        issuer: issuer.url,
        authorization_endpoint: issuer.hasPage ? `${issuer.url}/authorize` : undefined,
        jwks_uri: `${issuer.url}/signing-keys`,
      },
      '/signing-keys': { keys: [jwk] },
    };
    return response
      .writeHead(pathname in documents ? 200 : 404, { 'content-type': 'application/json' })
      .end(JSON.stringify(documents[pathname] ?? {}));
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');
  t.after(() => http.close().closeAllConnections());

  const url = `http://127.0.0.1:${http.address().port}`;
  const issuer = {
    url,
    mint,
    isDown: false,
    hasPage: true,
    person: { sub: '1001', name: 'Dana Reyes', email: 'Dana@Example.com', email_verified: true },
    env: {
      WATCHPOST_GOOGLE_ISSUER: url,
      WATCHPOST_GOOGLE_CLIENT_IDS: `${CLIENT_ID},second.apps.example`,
    },
  };
  return issuer;
}
