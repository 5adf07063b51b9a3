import { once } from 'node:events';
import { parentPort, Worker } from 'node:worker_threads';

/** Starts a module that calls `answerCalls` on a thread of its own. It answers in order. */
export async function startThread(url, workerData) {
  const worker = new Worker(url, { workerData, resourceLimits: { maxYoungGenerationSizeMb: 4 } });
  await once(worker, 'message');
  const waiting = [];
  worker.on('message', ({ result, failure }) => {
    const { resolve, reject } = waiting.shift();
    if (failure) reject(Object.assign(new Error(failure.message), failure));
    else resolve(result);
  });
  return {
    call: (message) =>
      new Promise((resolve, reject) => {
        worker.postMessage(message);
        waiting.push({ resolve, reject });
      }),
    backlog: () => waiting.length,
    stop: () => worker.terminate(),
  };
}

/** The thread's side. An error crosses with its message and its own fields, but not its class. */
export function answerCalls(answer) {
  parentPort.on('message', (message) => {
    try {
      parentPort.postMessage({ result: answer(message) });
    } catch (error) {
      parentPort.postMessage({ failure: { ...error, message: error.message } });
    }
  });
  parentPort.postMessage('ready');
}
