import { INGEST } from '../../../rules/limits.js';
import { Refusal } from '../../core/errors.js';
import { pace } from '../../core/pacing.js';
import { startThread } from '../../core/threads.js';
import { forgetAll } from '../../sources/remembering.js';
import { prepareSent } from '../../sources/sent.js';

// Past this the main thread takes a share. Any sooner, and every commit waits for it.
const MAX_BACKLOG = 64;
// Few enough that the first of them does not wait long for the last.
const CALLS_AT_ONCE = 4;

/**
 * Parsing, scrubbing and compressing are most of an event's cost. In a storm, and for large events,
 * a second thread does them, so that the main one keeps answering. A quiet server never starts it.
 */
export function createPreparer({ log }) {
  let starting;
  let thread;
  let largeOnes = 0;

  async function start() {
    try {
      thread = await startThread(new URL('preparerThread.js', import.meta.url), {
        sendWhen: setImmediate,
        callsAtOnce: CALLS_AT_ONCE,
      });
    } catch (err) {
      log.warn({ err }, 'events will be prepared on the main thread');
    }
  }

  function rethrow(error) {
    throw error.status ? new Refusal(error.status, error.code, error.message, error) : error;
  }

  const prepareHere = (sent) => pace(() => prepareSent(sent));

  function prepareThere(sent) {
    // The whole of a buffer is sent, however small a slice of it the bytes are.
    const { bytes } = sent;
    if (bytes.buffer.byteLength > 2 * bytes.length) sent.bytes = new Uint8Array(bytes);
    return thread.call(sent).catch(rethrow);
  }

  /** One of these can take long enough to stall every other request. */
  async function prepareLarge(sent) {
    largeOnes += 1;
    try {
      await (starting ??= start());
      return await (thread ? prepareThere(sent) : prepareHere(sent));
    } finally {
      largeOnes -= 1;
    }
  }

  return {
    prepare(sent, isBusy) {
      if (sent.bytes.length > INGEST.smallBodyBytes) return prepareLarge(sent);
      if (isBusy) starting ??= start();
      // The thread answers in order, so a small event would wait behind the large ones.
      const hasRoom = thread && largeOnes === 0 && thread.backlog() < MAX_BACKLOG;
      return hasRoom ? prepareThere(sent) : prepareHere(sent);
    },
    async forget() {
      forgetAll();
      await thread?.call('forget');
    },
    async stop() {
      await starting;
      await thread?.stop();
    },
  };
}
