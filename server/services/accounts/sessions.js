import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { SESSION_LIFETIME } from '../../../rules/limits.js';
import { storable } from '../../../rules/text.js';
import { HOUR } from '../../../rules/time.js';
import { notFound, unauthorized } from '../../core/errors.js';
import { rooms } from '../../core/rooms.js';
import { newToken, sha256 } from '../../core/tokens.js';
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

export async function authenticate({ db, clock, log }, token) {
  if (!token) throw unauthorized('Sign in, and send the session token as a bearer token');
  const now = clock.now();
  const session = await db
    .selectFrom('sessions')
    .select(['id', 'userId', 'lastUsedAt'])
    .where('tokenHash', '=', sha256(token))
    .where('lastUsedAt', '>', now - SESSION_LIFETIME)
    .executeTakeFirst();
  if (!session) throw unauthorized('Your session has ended. Sign in again');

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

async function endSessionsWhere(tx, condition) {
  const ended = await tx.db
    .deleteFrom('sessions')
    .where(condition)
    .returning(['id', 'userId'])
    .execute();
  for (const { id, userId } of ended) {
    await tx.db.deleteFrom('sign_in_links').where('sessionId', '=', id).execute();
    tx.publish(rooms.session(id), 'session:ended', {});
    tx.publish(rooms.user(userId), 'session:changed', {});
  }
  return ended.length;
}

/** Ends the sessions whose columns equal `match`, with their sockets and the links they made. */
export const endSessions = (tx, match) => endSessionsWhere(tx, (eb) => eb.and(match));

export async function endOwnSession(tx, userId, id) {
  if ((await endSessions(tx, { userId, id: storable(id) })) === 0) throw notFound('That session');
}

export const endIdleSessions = (tx) =>
  endSessionsWhere(tx, (eb) => eb('lastUsedAt', '<=', tx.clock.now() - SESSION_LIFETIME));
