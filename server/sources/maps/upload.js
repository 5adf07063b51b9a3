import { hash } from 'node:crypto';
import { Refusal } from '../../core/errors.js';
import { readArchive } from './archive.js';
import { compileMap } from './compile.js';
import { addressKey, readDebugId } from './keys.js';

/** A map may begin with a line that stops a browser from running it. */
const parseMap = (bytes) => JSON.parse(bytes.toString().replace(/^\uFEFF?(?:\)\]\}.*)?/, ''));

async function readMap(file) {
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
    keys: [debugId, address].filter(Boolean),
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
