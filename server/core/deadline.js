import { anySignal } from 'any-signal';

/**
 * Runs `work(signal)` with a signal that aborts after `milliseconds`, or with `outer`. On Node 20,
 * `AbortSignal.any` lets a timeout be collected as garbage before it fires.
 */
export async function withDeadline(milliseconds, outer, work) {
  const signal = anySignal([outer, AbortSignal.timeout(milliseconds)]);
  try {
    return await work(signal);
  } finally {
    signal.clear();
  }
}
