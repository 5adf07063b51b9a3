import * as z from 'zod';
import { id, line } from './fields.js';
import { LENGTHS } from './limits.js';
import { cut } from './text.js';
import { DAY, HOUR, MINUTE } from './time.js';

const KIB = 1024;
const MIB = 1024 * KIB;

export const SOURCE_MAPS = {
  // Of each file of an upload, once inflated.
  fileBytes: 128 * MIB,
  archiveBytes: 128 * MIB,
  inflatedBytes: 1024 * MIB,
  files: 20_000,
  manifestBytes: 16 * MIB,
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

/** When an alert's present trouble started. */
export const onsetOf = ({ regressedAt, firstSeen }) => +new Date(regressedAt ?? firstSeen);

/**
 * "Began 4 min after deploy 2.8.0", if one of `deploys` reached the alert's project and environment
 * in the hour before it began or came back. Times may be text or milliseconds.
 */
export function blameDeploy(alert, deploys) {
  const [last] = deploys
    .filter(({ projectId }) => projectId === alert.projectId)
    .filter(({ environment }) => environment.toLowerCase() === alert.environment.toLowerCase())
    .map(({ release, at }) => ({ release, delay: onsetOf(alert) - new Date(at) }))
    .filter(({ delay }) => delay >= 0 && delay <= BLAME_WINDOW)
    .sort((a, b) => a.delay - b.delay);
  if (!last) return undefined;
  const minutes = Math.floor(last.delay / MINUTE) || 'under 1';
  const release = cut(releaseLabel(last.release), 40);
  return `${alert.regressedAt ? 'Came back' : 'Began'} ${minutes} min after deploy ${release}`;
}
