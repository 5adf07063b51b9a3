import * as z from 'zod';
import { SECOND } from '../../../rules/time.js';
import { unauthorized, unavailable } from '../../core/errors.js';
import { newToken, sha256 } from '../../core/tokens.js';

export const GOOGLE_RETURN_PATH = '/auth/google/return';

const CLOCK_SKEW_SECONDS = 60;
const DISCOVERY_TIMEOUT = 10 * SECOND;

// An issuer that only hands tokens to scripts has no sign-in page.
const discoveryDocument = z.object({
  authorization_endpoint: z.url().optional(),
  jwks_uri: z.url(),
});

const identityClaims = z.object({
  sub: z.string().regex(/^[ -~]{1,255}$/),
  exp: z.number(),
  nonce: z.string().optional(),
  name: z.string().nullish(),
  email: z.string().nullish(),
  email_verified: z.unknown().optional(),
  hd: z.string().nullish(),
});

export const hasGoogle = (settings) => settings.googleClientIds.length > 0;

const refused = (why) => unauthorized(`Google sign-in failed: ${why}`);

function unreachable({ log }, err) {
  log.warn({ err }, 'could not read the OpenID issuer');
  return unavailable('The server cannot reach Google. Try again in a moment');
}

async function discover(issuer) {
  const response = await fetch(`${issuer}/.well-known/openid-configuration`, {
    signal: AbortSignal.timeout(DISCOVERY_TIMEOUT),
  });
  const document = discoveryDocument.parse(await response.json());
  // Loaded here, so that a server without Google never pays its memory.
  const jose = await import('jose');
  return {
    jose,
    authorizationUrl: document.authorization_endpoint,
    keys: jose.createRemoteJWKSet(new URL(document.jwks_uri)),
  };
}

const providers = new Map();

/** Discovers the issuer once. jose caches its keys, and fetches them again when they rotate. */
function providerOf(ctx) {
  const { googleIssuer } = ctx.settings;
  if (!hasGoogle(ctx.settings)) {
    throw unauthorized('Google sign-in is off. The operator can set WATCHPOST_GOOGLE_CLIENT_IDS');
  }
  if (!providers.has(googleIssuer)) providers.set(googleIssuer, discover(googleIssuer));
  return providers.get(googleIssuer).catch((err) => {
    providers.delete(googleIssuer);
    throw unreachable(ctx, err);
  });
}

/**
 * Google's page, and the secret that must accompany the token that it gives. The token comes back
 * through a browser and the verifier never does, so a token caught on the way is useless.
 */
export async function startGoogleSignIn(ctx, client) {
  const { authorizationUrl } = await providerOf(ctx);
  if (!authorizationUrl) throw unavailable('This server’s OpenID issuer has no sign-in page');
  const url = new URL(authorizationUrl);
  const verifier = newToken();
  url.search = new URLSearchParams({
    client_id: ctx.settings.googleClientIds[0],
    redirect_uri: ctx.settings.publicUrl + GOOGLE_RETURN_PATH,
    response_type: 'id_token',
    scope: 'openid email profile',
    prompt: 'select_account',
    nonce: sha256(verifier),
    state: client,
  });
  return { url: url.href, verifier };
}

async function verifiedPayload(ctx, idToken) {
  const { jose, keys } = await providerOf(ctx);
  const { googleIssuer, googleClientIds } = ctx.settings;
  const findKey = (...token) =>
    keys(...token).catch((err) => {
      const isTokensFault = /^ERR_JWKS_(NO|MULTIPLE)_MATCHING_KEY/.test(err.code);
      throw isTokensFault ? err : unreachable(ctx, err);
    });
  try {
    const { payload } = await jose.jwtVerify(idToken, findKey, {
      algorithms: ['RS256', 'ES256'],
      // Google writes its issuer with or without the scheme, and others end theirs with a slash.
      issuer: [googleIssuer, `${googleIssuer}/`, googleIssuer.replace(/^https?:\/\//, '')],
      audience: googleClientIds,
      currentDate: new Date(ctx.clock.now()),
      clockTolerance: CLOCK_SKEW_SECONDS,
    });
    return payload;
  } catch (error) {
    if (!(error instanceof jose.errors.JOSEError)) throw error;
    if (error instanceof jose.errors.JWTExpired) throw refused('the token has expired');
    throw refused(error.claim ? `the token’s "${error.claim}" is wrong` : 'the token is not valid');
  }
}

async function spendNonce({ db }, { nonce, exp }) {
  const isNew = await db
    .insertInto('spent_nonces')
    .values({ id: nonce, expiresAt: Math.ceil(exp + CLOCK_SKEW_SECONDS) * SECOND })
    .onConflict((clash) => clash.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!isNew) throw refused('the token was already used');
}

/** Checks an ID token and resolves to its claims. Call it outside a transaction: it may fetch. */
export async function verifyGoogleToken(ctx, { idToken, verifier }) {
  const { data: claims } = identityClaims.safeParse(await verifiedPayload(ctx, idToken));
  if (!claims) throw refused('the token has no subject or no expiry');
  // A verifier with no nonce is refused too, or a link could plant a stranger's token in the app.
  if (claims.nonce !== (verifier ? sha256(verifier) : undefined)) {
    throw refused('the token’s nonce is not the hash of the verifier');
  }
  if (claims.nonce) await spendNonce(ctx, claims);
  return claims;
}
