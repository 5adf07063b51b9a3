import { createHmac, randomBytes } from 'node:crypto';
import { SECOND } from '../../rules/time.js';
import { postJson } from './postJson.js';

// Signed as Standard Webhooks specifies, so that its libraries can verify a call.

const SECRET_PREFIX = 'whsec_';

export const newWebhookSecret = () => SECRET_PREFIX + randomBytes(32).toString('base64');

export function sendToWebhook(ctx, { destination, message }, signal) {
  const body = JSON.stringify(message);
  const timestamp = Math.floor(ctx.clock.now() / SECOND);
  const key = Buffer.from(destination.secret.slice(SECRET_PREFIX.length), 'base64');
  const signature = createHmac('sha256', key)
    .update(`${message.id}.${timestamp}.${body}`)
    .digest('base64');
  const headers = {
    'webhook-id': message.id,
    'webhook-timestamp': timestamp,
    'webhook-signature': `v1,${signature}`,
  };
  return postJson(ctx, destination.address, { body, headers, signal });
}
