const FIRST_DELAY_MS = 1000;
const LONGEST_DELAY_MS = 15_000;

/** Doubles with each failure, with jitter so that a restarted server is not met by all at once. */
export const retryDelay = (failures) =>
  Math.min(LONGEST_DELAY_MS, FIRST_DELAY_MS * 2 ** failures) * (0.5 + Math.random() / 2);

const messageFor = (status) =>
  status === 413
    ? 'This is too large to send'
    : 'The server cannot be reached. Check your connection';

/**
 * A failed call. `status` is 0 when nothing answered, and `code` is set only when our own server
 * did, and not a proxy or a Wi-Fi login page. The message is fit to show.
 */
export class ApiError extends Error {
  constructor(response) {
    super(response?.data?.error?.message ?? messageFor(response?.status));
    this.status = response?.status ?? 0;
    this.code = response?.data?.error?.code;
    this.data = response?.data;
  }

  /** Whether the same call may work later. */
  get isPassing() {
    if (this.status === 413) return false;
    return !this.code || this.status === 429 || this.status >= 500;
  }
}

export const isGone = (error) => error?.status === 404 && Boolean(error.code);

/** What the server would answer for a record that is known to be deleted. */
export const goneError = () =>
  new ApiError({ status: 404, data: { error: { code: 'not_found', message: 'It was deleted' } } });

/** Stands for a record that the server lacks because it refused to create it. */
export const notSentError = (message) =>
  new ApiError({ status: 409, data: { error: { code: 'not_sent', message } } });
