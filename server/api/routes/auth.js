import * as z from 'zod';
import { linkSignIn } from '../../../rules/accounts.js';
import { anyone, signedIn } from '../../services/access/rules.js';
import { profileView, readProfile } from '../../services/accounts/profiles.js';
import { endSessions } from '../../services/accounts/sessions.js';
import { signInWithLink } from '../../services/accounts/signInLinks.js';

export default [
  {
    route: 'POST /auth/link',
    summary: 'Spend a one-time sign-in link',
    access: anyone,
    body: linkSignIn,
    reply: z.object({ token: z.string(), profile: profileView }),
    handle: (ctx, { body }) => signInWithLink(ctx, body),
  },
  {
    route: 'POST /auth/sign-out',
    summary: 'End this session',
    access: signedIn,
    write: (tx, { sessionId }) => endSessions(tx, { id: sessionId }),
  },
  {
    route: 'GET /me',
    summary: 'The signed-in profile',
    access: signedIn,
    reply: profileView,
    read: (ctx, { userId }) => readProfile(ctx, userId),
  },
];
