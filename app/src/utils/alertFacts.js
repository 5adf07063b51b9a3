import { format } from 'date-fns/format';
import { DAY } from '../../../rules/time';
import { formatCount } from './format';

const COMMIT_HASH = /\b([\da-f]{7})[\da-f]{25,}\b/i;

/** Spiking while it is, regressed until it is resolved again, new for its first day, or undefined. */
export function noveltyOf({ status, spikingSince, regressedAt, firstSeen }, now) {
  if (status === 'resolved') return undefined;
  if (spikingSince) return 'spiking';
  if (regressedAt) return 'regressed';
  return status === 'open' && now - Date.parse(firstSeen) < DAY ? 'new' : undefined;
}

/** Such as "3 from old releases", for an alert that was resolved in the next release. */
export const describeOldEvents = ({ inNextRelease, oldReleaseEvents }) =>
  inNextRelease && oldReleaseEvents > 0
    ? `${formatCount(oldReleaseEvents)} from old releases`
    : undefined;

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
