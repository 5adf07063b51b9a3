import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { SOURCE_MAPS } from '../../../rules/deploys.js';
import { invalid } from '../../core/errors.js';
import { overLimit } from '../../sources/sizes.js';
import { readBody } from './body.js';

const { chunkBytes, chunksPerRequest } = SOURCE_MAPS;

async function inflate(bytes) {
  try {
    return await promisify(gunzip)(bytes, { maxOutputLength: chunkBytes });
  } catch (error) {
    throw error.code === 'ERR_BUFFER_TOO_LARGE'
      ? overLimit('A chunk', chunkBytes)
      : invalid('A chunk in the field file_gzip is not gzip');
  }
}

/** The `{checksum, bytes}` in a multipart request, where each file is named by its SHA-1. */
export async function readChunks(request, room) {
  // One chunk's worth of room for the form's own lines, and for gzip where it gains nothing.
  const body = await readBody(request, (chunksPerRequest + 1) * chunkBytes, room);
  const headers = { 'content-type': request.headers['content-type'] };
  const form = await new Response(body, { headers }).formData().catch(() => []);
  const files = [...form].filter(([, value]) => typeof value !== 'string');
  if (files.length === 0 || files.length > chunksPerRequest) {
    throw invalid(`Send 1 to ${chunksPerRequest} chunks as the files of a multipart form`);
  }
  return Promise.all(
    files.map(async ([field, file]) => {
      const bytes = Buffer.from(await file.arrayBuffer());
      return {
        checksum: file.name.toLowerCase(),
        bytes: field === 'file_gzip' ? await inflate(bytes) : bytes,
      };
    }),
  );
}
