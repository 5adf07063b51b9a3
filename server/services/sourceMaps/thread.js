import { parentPort } from 'node:worker_threads';
import { attempt } from 'es-toolkit/util';
import { Refusal } from '../../core/errors.js';
import { marksOfCode } from '../../sources/maps/functions.js';

const TASKS = {
  async readUpload({ archive, build }) {
    // Not loaded for the other task, for which an event is waiting.
    const { readUpload } = await import('../../sources/maps/upload.js');
    return readUpload(Buffer.from(archive.buffer, archive.byteOffset, archive.length), build);
  },
  findMarks: ({ content, path }) => attempt(() => marksOfCode(content, path))[1],
};

parentPort.on('message', async ({ task, input }) => {
  try {
    parentPort.postMessage({ result: await TASKS[task](input) });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    parentPort.postMessage({ refusal: [error.status, error.code, error.message] });
  }
});
