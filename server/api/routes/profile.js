import * as z from 'zod';
import { ownName } from '../../../rules/accounts.js';
import { signedIn } from '../../services/access/rules.js';
import { changeProfile, profileView, readProfile } from '../../services/accounts/profiles.js';
import { endOwnSession, listSessions, sessionView } from '../../services/accounts/sessions.js';
import { createSignInLink } from '../../services/accounts/signInLinks.js';
import { pageOf, time, wholeList } from '../../services/views.js';

const theProfile = { reply: profileView, read: (ctx, { userId }) => readProfile(ctx, userId) };

export default [
  { route: 'GET /me', summary: 'The signed-in profile', access: signedIn, ...theProfile },
  {
    route: 'POST /me',
    summary: 'Change the display name',
    access: signedIn,
    body: ownName,
    write: (tx, { userId, body }) => changeProfile(tx, userId, body),
    ...theProfile,
  },
  {
    route: 'GET /me/sessions',
    summary: 'The devices that are signed in',
    access: signedIn,
    reply: pageOf(sessionView),
    read: async (ctx, call) => wholeList(await listSessions(ctx, call)),
  },
  {
    route: 'DELETE /me/sessions/:id',
    summary: 'Sign a device out',
    access: signedIn,
    write: (tx, { userId, id }) => endOwnSession(tx, userId, id),
  },
  {
    route: 'POST /me/sign-in-links',
    summary: 'Make a one-time link that signs another device in',
    access: signedIn,
    reply: z.object({ token: z.string(), url: z.string(), expiresAt: time }),
    handle: (ctx, call) => createSignInLink(ctx, call),
  },
];
