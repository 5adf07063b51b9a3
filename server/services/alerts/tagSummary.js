import { listEvents } from './events.js';

// Each one is unpacked on the main thread, so the sample stays small.
const SAMPLED_EVENTS = 50;
const VALUES_PER_TAG = 4;

const tagsOf = ({ release, user, tags }) =>
  Object.entries({ release, user: user?.id ?? user?.email ?? user?.username, ...tags }).filter(
    ([, value]) => (value ?? '') !== '',
  );

function summarise(key, counts) {
  const values = [...counts].map(([value, count]) => ({ value, count }));
  values.sort((a, b) => b.count - a.count || a.value.localeCompare(b.value));
  return { key, distinct: values.length, values: values.slice(0, VALUES_PER_TAG) };
}

/** The commonest values of each tag among an alert's latest events, the most lopsided tag first. */
export async function readTagSummary(ctx, alertId) {
  const { data: events } = await listEvents(ctx, alertId, { limit: SAMPLED_EVENTS });
  const byKey = new Map();
  for (const [key, value] of events.flatMap(tagsOf)) {
    const counts = byKey.get(key) ?? new Map();
    byKey.set(key, counts.set(String(value), (counts.get(String(value)) ?? 0) + 1));
  }
  const tags = [...byKey].map(([key, counts]) => summarise(key, counts));
  tags.sort((a, b) => b.values[0].count - a.values[0].count || a.key.localeCompare(b.key));
  return { sampled: events.length, tags };
}
