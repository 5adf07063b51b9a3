import compareBuild from 'semver/functions/compare-build.js';
import valid from 'semver/functions/valid.js';
import { versionOf } from './deploys.js';

// A commit's hash, unlike a build's number, is long or has a letter.
const COMMIT = /^(?:[\da-f]{32,}|(?=\d*[a-f])[\da-f]{7,})$/;

/** The same for a commit in full and abbreviated, in either letter case. */
export function releaseKey(release) {
  const text = release.trim().toLowerCase();
  return COMMIT.test(text) ? text.slice(0, 7) : text;
}

/** `web@1.2.0+42` as the `name` web and the `version` 1.2.0+42. Undefined for a hash or a word. */
function readVersion(key) {
  const start = key.lastIndexOf(versionOf(key) ?? '\n');
  const version = key.slice(start);
  if (start < 0 || !valid(version)) return undefined;
  return { name: key.slice(0, start).replace(/(?:^|[@/ _-])v?$/, ''), version };
}

/** Below zero if the first is lower. Undefined unless both are versions of one thing. */
function compareVersions(first, second) {
  const [a, b] = [first, second].map(readVersion);
  const isComparable = a && b && (a.name === b.name || !a.name || !b.name);
  return isComparable ? compareBuild(a.version, b.version) : undefined;
}

/**
 * Whether the release `key` is one of those that an alert was `seen` in when it was resolved, or
 * came before one. Versions tell their own order. Other releases go by `knownSince(key)`, when the
 * project first had a deploy or an event of them.
 */
export function isOldRelease(key, { seen, resolvedAt, knownSince, firstDeployedAt }) {
  if (seen.includes(key)) return true;
  // A fix to an older line has a lower version, but did not come before.
  if (firstDeployedAt > resolvedAt) return false;
  return seen.some((other) => {
    const order = compareVersions(key, other);
    return order === undefined ? knownSince(key) < knownSince(other) : order <= 0;
  });
}
