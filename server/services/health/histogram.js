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

/** The duration that `percent` of all stay within, to three digits. Null if there are none. */
export function percentileOf(histogram, percent) {
  const buckets = Object.keys(histogram)
    .map(Number)
    .sort((a, b) => a - b);
  const total = buckets.reduce((sum, bucket) => sum + histogram[bucket], 0);
  let seen = 0;
  for (const bucket of buckets) {
    seen += histogram[bucket];
    if (seen * 100 >= total * percent) return Number(middleOf(bucket).toPrecision(3));
  }
  return null;
}
