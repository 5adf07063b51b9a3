import * as z from 'zod';
import { id, line } from './fields.js';
import { LENGTHS } from './limits.js';
import { DAY, HOUR, MINUTE } from './time.js';

const KIB = 1024;
const MIB = 1024 * KIB;

export const SOURCE_MAPS = {
  // Of each file of an upload, once inflated.
  fileBytes: 128 * MIB,
  archiveBytes: 128 * MIB,
  inflatedBytes: 1024 * MIB,
  files: 20_000,
  // As stored, which is about a quarter of a map's size. Past it, the longest unused maps go.
  projectBytes: 2048 * MIB,
  // Three fit in the 1 MB that a reverse proxy takes by default.
  chunkBytes: 256 * KIB,
  chunksPerRequest: 3,
  keptUnused: 90 * DAY,
};

export const MAX_DEPLOY_TOKENS = 50;

export const newDeployToken = z.object({ id: id().optional(), name: line('Name', LENGTHS.name) });

export const BLAME_WINDOW = HOUR;

/** `web@1.2.0`, `v1.2.0` and `@acme/web@1.2.0+42` hold 1.2.0. Null for a release such as a hash. */
const VERSION = /(?:^|[@/ _-])v?(\d+\.\d+\.\d+(?:-[\da-z.-]+)?)(\+[\da-z.-]+)?$/i;

/** The version in an event's or a deploy's `release`, with no build number, or else null. */
export const versionOf = (release) => VERSION.exec(release?.trim() ?? '')?.[1] ?? null;

/** Whether a `release` is of a planned `version`. A build number counts if the version has one. */
export function isOfVersion(release, version) {
  const [, found, build = ''] = VERSION.exec(release?.trim() ?? '') ?? [];
  return found !== undefined && (found === version || found + build === version);
}

/** A release as people say it: its version, or the start of a commit's hash. */
export const releaseLabel = (release) =>
  versionOf(release) ?? (/^[\da-f]{32,}$/i.test(release) ? release.slice(0, 7) : release);

/** Of `deploys`, the last that reached an environment in the hour before a time. */
export const deployBefore = (deploys, environment, time) =>
  deploys
    .filter((deploy) => deploy.environment.toLowerCase() === environment.toLowerCase())
    .filter(({ at }) => at <= time && time - at <= BLAME_WINDOW)
    .sort((a, b) => b.at - a.at)[0];

export function afterDeploy({ release, at }, time) {
  const minutes = Math.floor((time - at) / MINUTE);
  return `${minutes === 0 ? 'under 1' : minutes} min after deploy ${releaseLabel(release)}`;
}
