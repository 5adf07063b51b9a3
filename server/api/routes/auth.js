import { pick } from 'es-toolkit/object';
import * as z from 'zod';
import {
  googleProof,
  googleSignIn,
  googleStart,
  inviteSignUp,
  linkSignIn,
  linkToken,
} from '../../../rules/accounts.js';
import { anyone, signedIn } from '../../services/access/rules.js';
import { browserName } from '../../services/accounts/deviceNames.js';
import { limitFailures, limitGuesses } from '../../services/accounts/failedTries.js';
import { linkGoogle, signInWithGoogle } from '../../services/accounts/googleAccounts.js';
import {
  GOOGLE_RETURN_PATH,
  hasGoogle,
  startGoogleSignIn,
} from '../../services/accounts/googleTokens.js';
import { signUpWithInvite } from '../../services/accounts/inviteSignUp.js';
import { profileView, readProfile } from '../../services/accounts/profiles.js';
import { authenticate, endSessions, newSessionView } from '../../services/accounts/sessions.js';
import { linkPreview, previewLink, signInWithLink } from '../../services/accounts/signInLinks.js';
import { writeOnce } from '../../services/appliedWrites.js';
import { transact } from '../../services/transact.js';
import { sendGoogleReturnPage } from '../plumbing/googleReturnPage.js';
import { repeatOf } from '../plumbing/repeats.js';

/** What every way of signing in shares: the limit on failures, the device's name and the reply. */
const signInRoute = (limit, signIn) => ({
  access: anyone,
  reply: newSessionView,
  async handle(ctx, { body }, request) {
    const { ip, headers } = request;
    const deviceName = body.deviceName ?? (await browserName(headers['user-agent']));
    return limit(ctx, ip, () => signIn(ctx, { ...body, deviceName }, request));
  },
});

/** A link or an invite works once, so the repeat of a call whose reply was lost gets its session. */
const spendingOnce = (signIn) => (ctx, body, request) =>
  transact(ctx, async (tx) => {
    // Known by its token alone, since a name may be typed differently the second time.
    const repeat = { ...repeatOf(request), request: [request.url, body.token] };
    const { token } = await writeOnce(tx, repeat, async () =>
      pick(await signIn(tx, body), ['token']),
    );
    const { userId } = await authenticate(tx, token);
    return { token, profile: await readProfile(tx, userId) };
  });

export default [
  {
    route: 'GET /auth/options',
    summary: 'Whether Google sign-in is set up, and the address that links are made with',
    access: anyone,
    reply: z.object({ google: z.boolean(), publicUrl: z.string() }),
    read: ({ settings }) => ({ google: hasGoogle(settings), publicUrl: settings.publicUrl }),
  },
  {
    route: 'POST /auth/google/start',
    summary: 'Google’s sign-in page, and the verifier to send with the token that it gives',
    access: anyone,
    body: googleStart,
    reply: z.object({ url: z.string(), verifier: z.string() }),
    handle: (ctx, { body }) => startGoogleSignIn(ctx, body.client),
  },
  {
    route: `GET ${GOOGLE_RETURN_PATH}`,
    summary: 'The page that hands Google’s answer to the app',
    access: anyone,
    handle: (_ctx, _call, _request, reply) => sendGoogleReturnPage(reply),
  },
  {
    route: 'POST /auth/google',
    summary: 'Sign in, or sign up, with a Google ID token',
    body: googleSignIn,
    ...signInRoute(limitFailures, signInWithGoogle),
  },
  {
    route: 'POST /auth/google/link',
    summary: 'Link Google to the signed-in account',
    access: signedIn,
    body: googleProof,
    reply: profileView,
    handle: (ctx, { userId, body }) =>
      limitFailures(ctx, userId, () => linkGoogle(ctx, userId, body)),
  },
  {
    route: 'POST /auth/link/preview',
    summary: 'Whose account a one-time sign-in link opens, without spending it',
    access: anyone,
    body: linkToken,
    reply: linkPreview,
    handle: (ctx, { body }, { ip }) => limitGuesses(ctx, ip, () => previewLink(ctx, body.token)),
  },
  {
    route: 'POST /auth/link',
    summary: 'Spend a one-time sign-in link',
    body: linkSignIn,
    ...signInRoute(limitGuesses, spendingOnce(signInWithLink)),
  },
  {
    route: 'POST /auth/invite',
    summary: 'Create an account with an invite, where Google is not set up',
    body: inviteSignUp,
    ...signInRoute(limitGuesses, spendingOnce(signUpWithInvite)),
  },
  {
    route: 'POST /auth/sign-out',
    summary: 'End this session',
    access: signedIn,
    write: (tx, { sessionId }) => endSessions(tx, { id: sessionId }),
  },
];
