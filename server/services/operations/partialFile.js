import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync, rmSync } from 'node:fs';
import { open, rename, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { OperatorError } from '../../core/errors.js';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/** By their prefix, which takes in SQLite's logs and whatever a killed run left. */
function removePartials(prefix) {
  for (const name of readdirSync(dirname(prefix))) {
    if (name.startsWith(basename(prefix))) rmSync(join(dirname(prefix), name), { force: true });
  }
}

/**
 * Runs `work(partial)` with an empty private file beside `file`. It will hold everyone's data, so it
 * is removed afterwards even if the command is interrupted.
 */
export async function withPartialFile(file, work) {
  const prefix = `${file}.partial-`;
  const partial = prefix + randomUUID().slice(0, 8);
  function interrupt(signal) {
    removePartials(partial);
    process.kill(process.pid, signal);
  }
  removePartials(prefix);
  for (const signal of STOP_SIGNALS) process.once(signal, interrupt);
  try {
    await writeFile(partial, '', { flag: 'wx', mode: 0o600 });
    return await work(partial);
  } finally {
    for (const signal of STOP_SIGNALS) process.off(signal, interrupt);
    removePartials(partial);
  }
}

async function sync(path, flags) {
  const handle = await open(path, flags);
  await handle.sync().finally(() => handle.close());
}

/** Gives a partial file its name, once it is on the disk. Only then does `makeWay()` run. */
export async function putInPlace(partial, file, makeWay) {
  // On closing, SQLite moves its log into the file, and says nothing if there was no room.
  if (existsSync(`${partial}-wal`)) throw new OperatorError(`The disk has no room for ${file}`);
  await sync(partial, 'r+');
  await makeWay?.();
  await rename(partial, file);
  // Windows, and some network file systems, cannot sync a folder.
  await sync(dirname(file), 'r').catch(() => {});
}
