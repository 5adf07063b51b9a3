import { PUSH } from '../../rules/push.js';
import { withDeadline } from '../core/deadline.js';
import { BlockedAddress } from '../core/outbound.js';
import { sendToChat } from './chat.js';
import { sendEmail } from './email.js';
import { ChannelFailure } from './failure.js';
import { sendToNtfy } from './ntfy.js';
import { sendToWebhook } from './webhook.js';

const SENDERS = { ntfy: sendToNtfy, webhook: sendToWebhook, email: sendEmail, chat: sendToChat };

/** Resolves once the channel has taken `attempt.message`, and rejects if it has not in time. */
export const sendToChannel = (ctx, attempt, cutOff) =>
  withDeadline(PUSH.sendTimeout, cutOff, async (signal) => {
    try {
      await SENDERS[attempt.destination.kind](ctx, attempt, signal);
    } catch (error) {
      throw signal.aborted ? new ChannelFailure('No answer in time') : error;
    }
  });

const FAILURES = {
  ABORT_ERR: 'No answer in time',
  ECONNREFUSED: 'The connection was refused',
  ECONNRESET: 'The connection was dropped',
  ENOTFOUND: 'The host name is unknown',
  EAI_AGAIN: 'The host name could not be looked up',
  EAUTH: 'The mail server refused the sign-in in WATCHPOST_SMTP_URL',
  EENVELOPE: 'The mail server refused the sender or the recipient',
  EMESSAGE: 'The mail server refused the message',
  ESOCKET: 'The mail server cannot be reached',
};

/** Why an attempt failed. Teammates read it, so libraries' messages, which quote addresses, stay out. */
export function describeFailure(error) {
  if (error instanceof ChannelFailure || error instanceof BlockedAddress) return error.message;
  return FAILURES[error.code] ?? `The send failed (${error.code ?? error.name})`;
}
