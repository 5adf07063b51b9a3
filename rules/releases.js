import parseVersion from 'semver/functions/parse.js';
import * as z from 'zod';
import { editOf } from './edits.js';
import { choice, clearable, id } from './fields.js';
import { plainDate } from './plainDate.js';

export const RELEASE_STATES = ['planned', 'in_progress', 'released', 'cancelled'];

export const UPCOMING_STATES = ['planned', 'in_progress'];

const BAD_VERSION = 'Version must look like 1.4.0 or 2.0.0-beta.1';

const releaseFields = {
  version: z
    .string(BAD_VERSION)
    .overwrite((text) => text.trim().replace(/^v/i, ''))
    .refine((text) => /^\d/.test(text) && parseVersion(text) !== null, BAD_VERSION),
  targetDate: clearable(plainDate('Target date')),
  state: choice('State', RELEASE_STATES),
};

export const newRelease = z.object({
  ...releaseFields,
  id: id().optional(),
  state: releaseFields.state.default('planned'),
});

export const releaseEdit = editOf(releaseFields);

export const versionTaken = (version) => `This project already has version ${version}`;

/** A whole percentage, which is 100 only when nothing is left. */
export function releaseProgress({ doneCount, itemCount }) {
  if (itemCount === 0) return 0;
  return doneCount === itemCount ? 100 : Math.min(99, Math.round((100 * doneCount) / itemCount));
}

export function highestVersionFirst(releases) {
  const parsed = new Map(releases.map(({ version }) => [version, parseVersion(version)]));
  return [...releases].sort((a, b) => {
    const [first, second] = [parsed.get(a.version), parsed.get(b.version)];
    return second.compare(first) || second.compareBuild(first);
  });
}

/** The upcoming release with the earliest target date, undated last, then the lowest version. */
export function nextOf(releases) {
  const upcoming = releases.filter(({ state }) => UPCOMING_STATES.includes(state));
  const dateOf = ({ targetDate }) => targetDate ?? 'undated';
  return highestVersionFirst(upcoming)
    .reverse()
    .sort((a, b) => dateOf(a).localeCompare(dateOf(b)))[0];
}
