import { randomUUID } from 'node:crypto';
import { SESSION_LIFETIME } from '../../../rules/limits.js';
import { HOUR } from '../../../rules/time.js';
import { unauthorized } from '../../core/errors.js';
import { rooms } from '../../core/rooms.js';
import { newToken, sha256 } from '../../core/tokens.js';

export async function startSession({ db, clock }, userId, deviceName = 'Unknown device') {
  const token = newToken();
  const now = clock.now();
  await db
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
  return token;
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

/** Ends the sessions whose columns equal `match`, with their sockets and the links they made. */
export async function endSessions(tx, match) {
  const ended = await tx.db
    .deleteFrom('sessions')
    .where((eb) => eb.and(match))
    .returning('id')
    .execute();
  for (const { id } of ended) {
    await tx.db.deleteFrom('sign_in_links').where('sessionId', '=', id).execute();
    tx.publish(rooms.session(id), 'session:ended', {});
  }
  return ended.length;
}
