import { createHmac, timingSafeEqual } from 'node:crypto';
import { PUSH } from '../../../rules/push.js';
import { unauthorized } from '../../core/errors.js';
import { signingSecret } from '../secrets.js';

// A button's token is `alertId.userId.expiresAt.signature`, and can only acknowledge.

const SECRET_ID = 'push-buttons';
const sign = (secret, claims) => createHmac('sha256', secret).update(claims).digest('base64url');

/** Resolves to a function from an attempt to its Acknowledge address, if it is about one alert. */
export async function buttonUrlMaker(ctx) {
  const secret = await signingSecret(ctx, SECRET_ID);
  const expiresAt = ctx.clock.now() + PUSH.buttonLifetime;
  return ({ message, destination }) => {
    if (message.count !== 1 || !destination.userId) return undefined;
    const claims = [message.alertIds[0], destination.userId, expiresAt].join('.');
    return `${ctx.settings.publicUrl}/push/acknowledge/${claims}.${sign(secret, claims)}`;
  };
}

export async function readButtonToken(ctx, token) {
  const [alertId, userId, expiresAt] = token.split('.');
  const claims = [alertId, userId, expiresAt].join('.');
  const expected = Buffer.from(`${claims}.${sign(await signingSecret(ctx, SECRET_ID), claims)}`);
  const given = Buffer.from(token);
  if (given.length !== expected.length || !timingSafeEqual(given, expected)) {
    throw unauthorized('This button was not made by this server');
  }
  if (ctx.clock.now() >= Number(expiresAt)) {
    throw unauthorized('This button has expired. Open the alert to acknowledge it');
  }
  return { id: alertId, userId };
}
