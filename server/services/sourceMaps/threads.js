import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { debounce } from 'es-toolkit/function';
import { Mutex } from 'es-toolkit/promise';
import { SECOND } from '../../../rules/time.js';
import { Refusal, tooLarge } from '../../core/errors.js';

// Enough for the largest map allowed. Past it the thread ends, and the server goes on.
const HEAP_MIB = 1024;
const IDLE_LIFE = 5 * SECOND;

/**
 * Runs the tasks of thread.js one at a time, on a thread that ends when idle and so gives its
 * memory back. `makeInput` is called on the task's turn, so that those waiting hold nothing large.
 */
export function createMapThread() {
  const turn = new Mutex();
  const shutdown = new AbortController();
  let worker = null;

  function end() {
    const ending = worker?.terminate();
    worker = null;
    return ending;
  }
  const endWhenIdle = debounce(end, IDLE_LIFE, { signal: shutdown.signal });

  async function ask(task, input) {
    shutdown.signal.throwIfAborted();
    worker ??= new Worker(new URL('thread.js', import.meta.url), {
      resourceLimits: { maxOldGenerationSizeMb: HEAP_MIB },
    });
    worker.postMessage({ task, input }, input.archive && [input.archive.buffer]);
    const [{ result, refusal }] = await once(worker, 'message', shutdown).catch((error) => {
      end();
      throw error.code === 'ERR_WORKER_OUT_OF_MEMORY'
        ? tooLarge('A map in the archive needs more memory than the server gives it')
        : error;
    });
    if (refusal) throw new Refusal(...refusal);
    return result;
  }

  return {
    async run(task, makeInput) {
      await turn.acquire();
      endWhenIdle.cancel();
      try {
        const input = await makeInput();
        return input && (await ask(task, input));
      } finally {
        endWhenIdle();
        turn.release();
      }
    },
    async stop() {
      shutdown.abort();
      await end();
    },
  };
}
