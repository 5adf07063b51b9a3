import { createHmac, timingSafeEqual } from 'node:crypto';
import { PUSH } from '../../../rules/push.js';
import { unauthorized } from '../../core/errors.js';
import { signingSecret } from '../secrets.js';
import { soleAlertOf } from './attempts.js';

// A button's token is `alertId.userId.expiresAt.escalatedAt.signature`. It can only acknowledge, and
// only the alert as its push described it.

const SECRET_ID = 'push-buttons';
const sign = (secret, claims) => createHmac('sha256', secret).update(claims).digest('base64url');

/** Resolves to a function from an attempt to its Acknowledge address, if it is about one alert. */
export async function buttonUrlMaker(ctx) {
  const secret = await signingSecret(ctx, SECRET_ID);
  const expiresAt = ctx.clock.now() + PUSH.buttonLifetime;
  return (attempt) => {
    const { userId } = attempt.destination;
    const alert = userId && soleAlertOf(attempt);
    if (!alert) return undefined;
    const claims = [alert.id, userId, expiresAt, alert.escalatedAt].join('.');
    return `${ctx.settings.publicUrl}/push/acknowledge/${claims}.${sign(secret, claims)}`;
  };
}

export async function readButtonToken(ctx, token) {
  const claims = token.slice(0, token.lastIndexOf('.'));
  const [alertId, userId, expiresAt, escalatedAt] = claims.split('.');
  const expected = Buffer.from(`${claims}.${sign(await signingSecret(ctx, SECRET_ID), claims)}`);
  const given = Buffer.from(token);
  if (given.length !== expected.length || !timingSafeEqual(given, expected)) {
    throw unauthorized('This button was not made by this server');
  }
  if (ctx.clock.now() >= Number(expiresAt)) {
    throw unauthorized('This button has expired. Open the alert to acknowledge it');
  }
  const seenEscalatedAt = escalatedAt && new Date(Number(escalatedAt)).toISOString();
  return { id: alertId, userId, seenEscalatedAt };
}
