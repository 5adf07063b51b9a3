import { PUSH } from '../../rules/push.js';
import { BlockedAddress } from '../core/outbound.js';
import { sendEmail } from './email.js';
import { ChannelFailure } from './failure.js';
import { sendToNtfy } from './ntfy.js';
import { sendToWebhook } from './webhook.js';

const SENDERS = { ntfy: sendToNtfy, webhook: sendToWebhook, email: sendEmail };

/** Resolves once the channel has taken `send.message`, and rejects if it has not in time. */
export async function sendToChannel(ctx, send, cutOff) {
  const attempt = new AbortController();
  const stop = () => attempt.abort();
  const timer = setTimeout(stop, PUSH.sendTimeout);
  cutOff.addEventListener('abort', stop);
  try {
    await SENDERS[send.destination.kind](ctx, send, attempt.signal);
  } catch (error) {
    throw attempt.signal.aborted ? new ChannelFailure('No answer in time') : error;
  } finally {
    clearTimeout(timer);
    cutOff.removeEventListener('abort', stop);
  }
}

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

/** Why a send failed. Teammates read it, so libraries' messages, which quote addresses, stay out. */
export function describeFailure(error) {
  if (error instanceof ChannelFailure || error instanceof BlockedAddress) return error.message;
  return FAILURES[error.code] ?? `The send failed (${error.code ?? error.name})`;
}
