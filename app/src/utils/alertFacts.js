import { format } from 'date-fns/format';
import { DAY } from '../../../rules/time';

const COMMIT_HASH = /\b([\da-f]{7})[\da-f]{25,}\b/i;

/** Regressed until it is resolved again, new for its first day, and otherwise undefined. */
export function noveltyOf({ status, regressedAt, firstSeen }, now) {
  if (status === 'resolved') return undefined;
  if (regressedAt) return 'regressed';
  return status === 'open' && now - Date.parse(firstSeen) < DAY ? 'new' : undefined;
}

/** The release that the present trouble began with: that of its return, if it has returned. */
export const releaseOfOnset = (alert) =>
  alert.regressedAt ? alert.regressedRelease : alert.firstRelease;

/** "shop@2.4.1" as "2.4.1", and a commit as its first seven digits. */
export const shortRelease = (release) =>
  release.replace(/^.+@(?=.)/, '').replace(COMMIT_HASH, '$1');

/** To the second, since events often share a minute. */
export const formatExactMoment = (time) => format(time, 'd MMM, HH:mm:ss');

/** Such as "10 Mar, 09:30:12 · 2.4.1". */
export const describeEventTime = ({ receivedAt, release }) =>
  formatExactMoment(receivedAt) + (release ? ` · ${shortRelease(release)}` : '');
