import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { SESSION_LIFETIME } from '../../../rules/limits.js';
import { storable } from '../../../rules/text.js';
import { HOUR } from '../../../rules/time.js';
import { notFound, Refusal, unauthorized } from '../../core/errors.js';
import { rooms } from '../../core/rooms.js';
import { newToken, sha256 } from '../../core/tokens.js';
import { runReusing } from '../../db/reuse.js';
import { time } from '../views.js';
import { profileView, readProfile } from './profiles.js';

export const newSessionView = z.object({ token: z.string(), profile: profileView });

export const sessionView = z.object({
  id: z.string(),
  deviceName: z.string(),
  createdAt: time,
  lastUsedAt: time,
  current: z.boolean(),
});

/** Resolves to the reply of every way of signing in. */
export async function startSession(tx, userId, deviceName = 'Unknown device') {
  const token = newToken();
  const now = tx.clock.now();
  await tx.db
    .insertInto('sessions')
    .values({
      id: randomUUID(),
      userId,
      tokenHash: sha256(token),
      deviceName,
      createdAt: now,
      lastUsedAt: now,
    })
    .execute();
  tx.publish(rooms.user(userId), 'session:changed', {});
  return { token, profile: await readProfile(tx, userId) };
}

/** The app wipes itself on `session_ended`, and keeps its unsent writes after a mere expiry. */
async function whyRefused(db, token) {
  const wasEnded = await db
    .selectFrom('ended_sessions')
    .select('id')
    .where('id', '=', sha256(token))
    .executeTakeFirst();
  return wasEnded
    ? new Refusal(401, 'session_ended', 'This device was signed out. Sign in again')
    : unauthorized('Your session has expired. Sign in again');
}

const findSession = (db, tokenHash, usedAfter) =>
  runReusing(db, 'session', [tokenHash, usedAfter], () =>
    db
      .selectFrom('sessions')
      .select(['id', 'userId', 'lastUsedAt'])
      .where('tokenHash', '=', tokenHash)
      .where('lastUsedAt', '>', usedAfter),
  );

export async function authenticate({ db, clock, log }, token) {
  if (!token) throw unauthorized('Sign in, and send the session token as a bearer token');
  const now = clock.now();
  const [session] = await findSession(db, sha256(token), now - SESSION_LIFETIME);
  if (!session) throw await whyRefused(db, token);

  // Sliding at most hourly keeps reads from becoming writes, and a full disk from blocking them.
  if (now - session.lastUsedAt > HOUR) {
    await db
      .updateTable('sessions')
      .set({ lastUsedAt: now })
      .where('id', '=', session.id)
      .execute()
      .catch((err) => log.warn({ err }, 'could not extend a session'));
  }
  return { userId: session.userId, sessionId: session.id };
}

export async function listSessions({ db, clock }, { userId, sessionId }) {
  const sessions = await db
    .selectFrom('sessions')
    .selectAll()
    .where('userId', '=', userId)
    .where('lastUsedAt', '>', clock.now() - SESSION_LIFETIME)
    .orderBy('lastUsedAt', 'desc')
    .execute();
  return sessions.map((session) => ({ ...session, current: session.id === sessionId }));
}

/** Ends the sessions whose columns equal `match`, with their sockets and the links they made. */
export async function endSessions(tx, match) {
  const ended = await tx.db
    .deleteFrom('sessions')
    .where((eb) => eb.and(match))
    .returning(['id', 'userId', 'tokenHash'])
    .execute();
  for (const { id, userId, tokenHash } of ended) {
    await tx.db.deleteFrom('sign_in_links').where('sessionId', '=', id).execute();
    await tx.db
      .insertInto('ended_sessions')
      .values({ id: tokenHash, expiresAt: tx.clock.now() + SESSION_LIFETIME })
      .execute();
    tx.publish(rooms.session(id), 'session:ended', {});
    tx.publish(rooms.user(userId), 'session:changed', {});
  }
  return ended.length;
}

export async function endOwnSession(tx, userId, id) {
  if ((await endSessions(tx, { userId, id: storable(id) })) === 0) throw notFound('That session');
}
