import { hash } from 'node:crypto';
import { totalmem } from 'node:os';
import { Refusal, tooLarge } from '../../core/errors.js';
import { readArchive } from './archive.js';
import { compileMap } from './compile.js';
import { addressKey, readDebugId, withNoId } from './keys.js';

/** A map may begin with a line that stops a browser from running it. */
const parseMap = (bytes) => JSON.parse(bytes.toString().replace(/^\uFEFF?(?:\)\]\}.*)?/, ''));

// Measured: its bytes, its text, its parsed form and their garbage are all held for a moment.
const MEMORY_A_BYTE = 7;

/** Running out would end the server, and with it the paging. */
function refuseIfTooLarge({ path, size }) {
  const limit = Math.min(process.constrainedMemory() || Infinity, totalmem());
  if (process.memoryUsage.rss() + size * MEMORY_A_BYTE > limit) {
    throw tooLarge(`${path} is too large to read in this server's memory`);
  }
}

async function readMap(file) {
  refuseIfTooLarge(file);
  const bytes = await file.read();
  return { checksum: hash('sha256', bytes), json: parseMap(bytes) };
}

async function compileFile(file, build) {
  const { checksum, json } = await readMap(file);
  const { script, path } = file;
  const debugId = file.debugId ?? script?.debugId ?? readDebugId(json.debugId ?? json.debug_id);
  const address = build.release && addressKey(build, script?.path ?? path.replace(/\.map$/, ''));
  return {
    checksum,
    keys: [debugId ?? (address && withNoId(address)), address].filter(Boolean),
    parts: await compileMap(json, script),
  };
}

/**
 * Reads an artifact bundle for a `build`, `{release, dist}`. Resolves to its `maps`, each
 * `{checksum, keys, parts}`, and the paths of those that are `broken` or have nothing to be found by.
 */
export async function readUpload(archive, build) {
  const outcome = { maps: [], broken: [], keyless: [] };
  for (const file of await readArchive(archive)) {
    try {
      const map = await compileFile(file, build);
      if (map.keys.length > 0) outcome.maps.push(map);
      else outcome.keyless.push(file.path);
    } catch (error) {
      if (error instanceof Refusal) throw error;
      outcome.broken.push(file.path);
    }
  }
  return outcome;
}
