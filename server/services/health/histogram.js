import { DAY } from '../../../rules/time.js';

// A histogram is `{bucket: count}`. Each bucket is 2% wider than the one before, so a percentile
// is right to about 1% at any scale, and histograms of several days or projects add up exactly.

const GROWTH = 1.02;
const SHORTEST_MS = 0.01;

const bucketOf = (ms) => Math.ceil(Math.log(Math.max(ms, SHORTEST_MS)) / Math.log(GROWTH));
const middleOf = (bucket) => (2 * GROWTH ** bucket) / (GROWTH + 1);

export function addDuration(histogram, ms) {
  const bucket = bucketOf(ms);
  histogram[bucket] = (histogram[bucket] ?? 0) + 1;
}

export function mergeHistograms(histograms) {
  const merged = {};
  for (const histogram of histograms) {
    for (const bucket in histogram) merged[bucket] = (merged[bucket] ?? 0) + histogram[bucket];
  }
  return merged;
}

// No source reports a duration of over a day.
const [LOWEST, HIGHEST] = [bucketOf(0), bucketOf(DAY)];
const [ZERO, MINUS] = Buffer.from('0-');

/**
 * Adds a histogram, as JSON.stringify writes it, to an array of all buckets. A chart reads a
 * thousand, and walking the keys of as many parsed objects takes several times as long.
 */
function addStored(counts, text) {
  let at = '{"'.length;
  function readNumber() {
    const sign = text.charCodeAt(at) === MINUS ? -1 : 1;
    if (sign < 0) at += 1;
    let size = 0;
    for (let digit; (digit = text.charCodeAt(at) - ZERO) >= 0 && digit <= 9; at += 1) {
      size = size * 10 + digit;
    }
    // Past the `":` or `,"` that follows.
    at += 2;
    return sign * size;
  }
  while (at < text.length) counts[readNumber() - LOWEST] += readNumber();
}

/** The duration that `percent` of all stay within, to three digits. Null if there are none. */
function percentileOf(counts, percent) {
  let total = 0;
  for (let index = 0; index < counts.length; index += 1) total += counts[index];
  if (total === 0) return null;
  let index = 0;
  for (let seen = counts[0]; seen * 100 < total * percent; seen += counts[index]) index += 1;
  return Number(middleOf(index + LOWEST).toPrecision(3));
}

/** A percentile of each group of histograms, given as JSON, in `points`, and of all in `overall`. */
export function percentilesOf(groups, percent) {
  const [ofGroup, ofAll] = [0, 1].map(() => new Float64Array(HIGHEST - LOWEST + 1));
  const points = groups.map((texts) => {
    ofGroup.fill(0);
    for (const text of texts) addStored(ofGroup, text);
    for (let index = 0; index < ofAll.length; index += 1) ofAll[index] += ofGroup[index];
    return percentileOf(ofGroup, percent);
  });
  return { points, overall: percentileOf(ofAll, percent) };
}
