import { RECOVERY_LIFETIME } from '../../../../rules/limits';
import { newId } from '../../utils/ids';

// A call that got no answer may have been carried out. Made again, it bears the same keys, so the
// server does nothing twice and shows again what only the first reply would have.

/** Only a subject's latest call counts: after "archive" and "restore", "archive" is no repeat. */
const latestBySubject = new Map();

/** Such as "/projects/<id>" or "/me/channels". */
const subjectOf = (url) => url.split('/', 3).join('/');

export const newRepeatKeys = () => ({ 'Idempotency-Key': newId(), 'Recovery-Key': newId() });

/** Resolves as `send({headers, isRepeat})` does. `identity` is all that makes two calls the same. */
export async function sendRepeatably(url, identity, send) {
  const subject = subjectOf(url);
  const call = JSON.stringify([url, identity]);
  const latest = latestBySubject.get(subject);
  const isRepeat = latest?.call === call && Date.now() - latest.at < RECOVERY_LIFETIME;
  const attempt = isRepeat ? latest : { call, at: Date.now(), headers: newRepeatKeys() };
  const forget = () => latestBySubject.get(subject) === attempt && latestBySubject.delete(subject);
  latestBySubject.set(subject, attempt);
  try {
    const reply = await send({ headers: attempt.headers, isRepeat });
    forget();
    return reply;
  } catch (error) {
    if (!error.isPassing) forget();
    throw error;
  }
}
