import * as z from 'zod';
import { SOURCE_MAPS } from '../../../rules/deploys.js';
import { clearable, line } from '../../../rules/fields.js';
import { INGEST, LENGTHS } from '../../../rules/limits.js';
import { invalid } from '../../core/errors.js';
import { deployToken } from '../../services/access/rules.js';
import { recordDeploy } from '../../services/deploys/deploys.js';
import { CHUNKS_AN_ARCHIVE, saveChunks } from '../../services/sourceMaps/chunks.js';
import { transact } from '../../services/transact.js';
import { cleanEnvironment } from '../../sources/event.js';
import { cleanLine } from '../../sources/repair.js';
import { overLimit } from '../../sources/sizes.js';
import { readTime } from '../../sources/values.js';
import { readChunks } from '../plumbing/chunkForm.js';
import { refuseAsSentryDoes } from '../plumbing/sentryRefusal.js';

// What sentry-cli and Sentry's bundler plugins call. The token decides the project, so the names
// of the organization and the project may be anything.

const ORGANIZATION = '/api/0/organizations/:org';
const PROJECT = '/api/0/projects/:org/:project';

const sha1 = z
  .string()
  .toLowerCase()
  .regex(/^[\da-f]{40}$/, 'A checksum must be a SHA-1, in hex');
const releaseName = line('The version', { min: 1, max: INGEST.releaseLength });
const iso = (time) => new Date(time).toISOString();

/** As events spell theirs, so that the two match. */
const spell = (name) => cleanLine(name, INGEST.releaseLength);

/** A release is known by its events, maps and deploys. Its commits and their authors are dropped. */
const releaseReply = ({ clock }, version) => ({
  version,
  shortVersion: version,
  dateCreated: iso(clock.now()),
  projects: [],
});

async function announceDeploy(ctx, call) {
  const { environment, dateFinished } = call.body;
  const now = ctx.clock.now();
  const finished = dateFinished ? readTime(dateFinished) : now;
  if (finished === null) throw invalid('dateFinished must be a time, such as 2027-03-10T09:30:00Z');
  const release = spell(call.params.version);
  if (!release) throw invalid('The address must name a version');
  const deploy = {
    release,
    environment: cleanEnvironment(environment),
    at: Math.min(finished, now),
  };
  const { id, at } = await transact(ctx, (tx) => recordDeploy(tx, call, deploy));
  return { id, environment: deploy.environment, dateFinished: iso(at) };
}

/** A build that came by another address than the public one may reach only that, and puts it first. */
function chunkAddress({ settings: { publicUrl } }, { host, params }) {
  const base = new URL(publicUrl).host === host ? `${publicUrl}/api/0/` : '';
  return `${base}organizations/${encodeURIComponent(params.org)}/chunk-upload/`;
}

const ROUTES = [
  ...[ORGANIZATION, PROJECT].flatMap((owner) => [
    {
      route: `POST ${owner}/releases/`,
      summary: 'Announce a release',
      body: z.object({ version: releaseName }),
      handle: (ctx, { body }) => releaseReply(ctx, body.version),
    },
    {
      route: `GET|PUT ${owner}/releases/:version/`,
      summary: 'Read or finalize a release',
      handle: (ctx, { params }) => releaseReply(ctx, params.version),
    },
  ]),
  {
    route: `GET ${ORGANIZATION}/repos/`,
    summary: 'The repositories, of which Watchpost keeps none',
    handle: () => [],
  },
  {
    route: `GET ${ORGANIZATION}/releases/:version/previous-with-commits/`,
    summary: 'The last release with commits, of which Watchpost keeps none',
    handle: () => ({}),
  },
  {
    route: `POST ${ORGANIZATION}/releases/:version/deploys/`,
    summary: 'Announce a deploy',
    body: z.object({
      environment: line('The environment', LENGTHS.environment),
      dateFinished: z.union([z.string(), z.number()]).nullish(),
    }),
    handle: announceDeploy,
  },
  {
    route: `GET ${ORGANIZATION}/chunk-upload/`,
    summary: 'How to upload source maps',
    handle: (ctx, _call, request) => ({
      url: chunkAddress(ctx, request),
      chunkSize: SOURCE_MAPS.chunkBytes,
      chunksPerRequest: SOURCE_MAPS.chunksPerRequest,
      maxRequestSize: SOURCE_MAPS.chunksPerRequest * SOURCE_MAPS.chunkBytes,
      maxFileSize: SOURCE_MAPS.archiveBytes,
      concurrency: 4,
      hashAlgorithm: 'sha1',
      compression: ['gzip'],
      accept: ['release_files', 'artifact_bundles', 'artifact_bundles_v2'],
    }),
  },
  {
    route: `POST ${ORGANIZATION}/chunk-upload/`,
    summary: 'Upload chunks of an archive of source maps',
    rawBody: true,
    async handle(ctx, call, request) {
      await ctx.ingest.withRoom(call, async (room) =>
        saveChunks(ctx, call.projectId, await readChunks(request, room)),
      );
      return {};
    },
  },
  {
    route: `POST ${ORGANIZATION}/artifactbundle/assemble/`,
    summary: 'Store the maps of an archive, or learn which chunks it lacks',
    body: z.object({
      checksum: sha1,
      chunks: z
        .array(sha1)
        .min(1, 'chunks must list at least one checksum')
        .max(CHUNKS_AN_ARCHIVE, overLimit('The archive', SOURCE_MAPS.archiveBytes).message),
      version: clearable(releaseName),
      dist: clearable(line('dist', { min: 1, max: INGEST.tagLength })),
    }),
    handle(ctx, call) {
      const { checksum, chunks, version, dist } = call.body;
      const build = { release: spell(version), dist: spell(dist) };
      return ctx.sourceMaps.assemble(call, { checksum, chunks, build });
    },
  },
];

export default ROUTES.map((route) => ({
  ...route,
  access: deployToken,
  options: { errorHandler: refuseAsSentryDoes },
}));
