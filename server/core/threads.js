import { once } from 'node:events';
import { parentPort, Worker } from 'node:worker_threads';

/**
 * Starts a module that calls `answerCalls` on a thread of its own. It answers in order. A message
 * costs more than most calls, so those made before `sendWhen` calls back travel as one, up to
 * `callsAtOnce`. A thread that crashes ends the process, for its supervisor to start again.
 */
export async function startThread(
  url,
  { workerData, sendWhen = process.nextTick, callsAtOnce = Infinity },
) {
  const worker = new Worker(url, { workerData, resourceLimits: { maxYoungGenerationSizeMb: 4 } });
  await once(worker, 'message');
  const waiting = [];
  let unsent = [];

  function send() {
    if (unsent.length === 0) return;
    const calls = unsent;
    unsent = [];
    try {
      worker.postMessage(calls);
    } catch (error) {
      for (const { reject } of waiting.splice(-calls.length)) reject(error);
    }
  }

  worker.on('message', (answers) => {
    for (const { result, failure } of answers) {
      const { resolve, reject } = waiting.shift();
      if (failure) reject(Object.assign(new Error(failure.message), failure));
      else resolve(result);
    }
  });
  return {
    call: (message) =>
      new Promise((resolve, reject) => {
        waiting.push({ resolve, reject });
        if (unsent.push(message) >= callsAtOnce) send();
        else if (unsent.length === 1) sendWhen(send);
      }),
    backlog: () => waiting.length,
    stop: () => worker.terminate(),
  };
}

/** The thread's side. An error crosses with its message and its own fields, but not its class. */
export function answerCalls(answer) {
  function attempt(call) {
    try {
      return { result: answer(call) };
    } catch (error) {
      return { failure: { ...error, message: error.message } };
    }
  }
  parentPort.on('message', (calls) => parentPort.postMessage(calls.map(attempt)));
  parentPort.postMessage('ready');
}
