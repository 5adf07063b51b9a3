/** A request that the server declines. Its message is fit to show; `extra` joins the reply. */
export class Refusal extends Error {
  constructor(status, code, message, { extra, headers } = {}) {
    super(message);
    Object.assign(this, { status, code, extra, headers });
  }
}

const retryAfter = (seconds) => ({ headers: { 'retry-after': String(Math.ceil(seconds)) } });

export const invalid = (message) => new Refusal(400, 'invalid', message);
export const unauthorized = (message) => new Refusal(401, 'unauthorized', message);
export const forbidden = (message) => new Refusal(403, 'forbidden', message);
export const archived = () => new Refusal(403, 'archived', 'This project is archived');
export const notFound = (what) => new Refusal(404, 'not_found', `${what} was not found`);
export const conflict = (message, extra) => new Refusal(409, 'conflict', message, { extra });
export const overLimit = (message) => new Refusal(409, 'over_limit', message);
export const tooLarge = (message) => new Refusal(413, 'too_large', message);
export const tooFast = (message, seconds) =>
  new Refusal(429, 'too_fast', message, retryAfter(seconds));
export const unavailable = (message, seconds = 5) =>
  new Refusal(503, 'unavailable', message, retryAfter(seconds));

/** Something that the operator can mend. The command prints its message as one line. */
export class OperatorError extends Error {}
