import { posix } from 'node:path';
import yauzl from 'yauzl';
import { SOURCE_MAPS } from '../../../rules/deploys.js';
import { invalid, Refusal } from '../../core/errors.js';
import { overLimit } from '../sizes.js';
import { asRecord, firstText, parseJson } from '../values.js';
import { pathOf, readDebugId } from './keys.js';

// Sentry's tools put these bytes and a version before the zip. Nothing here touches the disk.
const MAGIC = 'SYSB';
const HEADER_BYTES = 8;
const MANIFEST = 'manifest.json';

const unreadable = (error) =>
  error instanceof Refusal ? error : invalid(`The archive cannot be read: ${error.message}`);

/** Into one buffer from the start, since joining the pieces would hold a large map twice. */
async function inflate(zip, entry) {
  const bytes = Buffer.allocUnsafe(entry.uncompressedSize);
  let size = 0;
  for await (const piece of await zip.openReadStreamPromise(entry)) size += piece.copy(bytes, size);
  return bytes;
}

/** yauzl refuses a path that leads outside the archive, and a file longer than it says it is. */
async function listFiles(bytes) {
  const zip = await yauzl.fromBufferPromise(bytes);
  if (zip.entryCount > SOURCE_MAPS.files) {
    throw invalid(`The archive has more than ${SOURCE_MAPS.files} files`);
  }
  const files = new Map();
  let inflated = 0;
  for await (const entry of zip.eachEntry()) {
    const { fileName, uncompressedSize } = entry;
    const limit = fileName === MANIFEST ? SOURCE_MAPS.manifestBytes : SOURCE_MAPS.fileBytes;
    if (uncompressedSize > limit) throw overLimit(fileName, limit);
    inflated += uncompressedSize;
    if (inflated > SOURCE_MAPS.inflatedBytes) {
      throw overLimit('The inflated archive', SOURCE_MAPS.inflatedBytes);
    }
    files.set(fileName, {
      size: uncompressedSize,
      read: () => inflate(zip, entry).catch((error) => Promise.reject(unreadable(error))),
    });
  }
  return files;
}

/** Some writers count the zip's offsets from the start of the header, and some from its end. */
const openZip = (bytes) =>
  listFiles(bytes).catch((error) => {
    const hasHeader = bytes.toString('latin1', 0, MAGIC.length) === MAGIC;
    if (hasHeader && /signature/.test(error.message))
      return listFiles(bytes.subarray(HEADER_BYTES));
    throw error;
  });

function describe(file, path, { type, url, headers }) {
  const named = new Map(
    Object.entries(asRecord(headers)).map(([name, value]) => [name.toLowerCase(), value]),
  );
  const own = pathOf(firstText(url, path));
  const link =
    firstText(named.get('sourcemap'), named.get('x-sourcemap')) ?? `${posix.basename(own)}.map`;
  const isRelative = !/^(?:[~/]|[a-z][\w+.-]*:)/i.test(link);
  return {
    ...file,
    path: own,
    isMap: type === 'source_map',
    debugId: readDebugId(named.get('debug-id')),
    mapPath: pathOf(isRelative ? posix.join(posix.dirname(own), link) : link),
  };
}

/**
 * The maps in an artifact bundle, each as `{path, debugId, size, read(), script}`. `script` is the
 * file that it describes, in the same shape, if that was uploaded too.
 */
export async function readArchive(bytes) {
  const files = await openZip(bytes).catch((error) => Promise.reject(unreadable(error)));
  const manifest = files.has(MANIFEST) && parseJson(await files.get(MANIFEST).read());
  if (!manifest) throw invalid(`The archive has no ${MANIFEST} that can be read`);
  const listed = Object.entries(asRecord(manifest.files)).map(([path, details]) => {
    if (!files.has(path)) throw invalid(`The manifest names ${path}, which is outside the archive`);
    return describe(files.get(path), path, asRecord(details));
  });
  const scripts = new Map(
    listed
      .filter(({ isMap }) => !isMap)
      .flatMap((script) => [script.mapPath, script.debugId].map((key) => [key, script])),
  );
  scripts.delete(undefined);
  return listed
    .filter(({ isMap }) => isMap)
    .map((map) => ({ ...map, script: scripts.get(map.debugId) ?? scripts.get(map.path) }));
}
