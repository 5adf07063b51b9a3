import { parentPort } from 'node:worker_threads';
import { attempt } from 'es-toolkit/util';
import { Refusal } from '../../core/errors.js';
import { marksOfCode } from '../../sources/maps/functions.js';
import { readUpload } from '../../sources/maps/upload.js';

const TASKS = {
  readUpload: ({ archive, build }) =>
    readUpload(Buffer.from(archive.buffer, archive.byteOffset, archive.length), build),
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
