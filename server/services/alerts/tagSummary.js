import { endpointOf } from '../../sources/culprit.js';
import { listEvents } from './events.js';

// Each one is unpacked on the main thread, so the sample stays small.
const SAMPLED_EVENTS = 50;
const VALUES_PER_TAG = 4;

const tagsOf = ({ release, user, tags }) =>
  Object.entries({ release, user: user?.id ?? user?.email ?? user?.username, ...tags });

function summarise(key, counts) {
  const values = [...counts].map(([value, count]) => ({ value, count }));
  values.sort((a, b) => b.count - a.count || a.value.localeCompare(b.value));
  return { key, distinct: values.length, values: values.slice(0, VALUES_PER_TAG) };
}

function summariseAll(pairs) {
  const byKey = new Map();
  for (const [key, value] of pairs.filter(([, given]) => (given ?? '') !== '')) {
    const counts = byKey.get(key) ?? new Map();
    byKey.set(key, counts.set(String(value), (counts.get(String(value)) ?? 0) + 1));
  }
  return [...byKey].map(([key, counts]) => summarise(key, counts));
}

/** The commonest values of each tag among an alert's latest events, the most lopsided tag first. */
export async function readTagSummary(ctx, alertId) {
  const { data: events } = await listEvents(ctx, alertId, { limit: SAMPLED_EVENTS });
  const tags = summariseAll(events.flatMap(tagsOf));
  tags.sort((a, b) => b.values[0].count - a.values[0].count || a.key.localeCompare(b.key));
  const [endpoint] = summariseAll(events.map((event) => ['endpoint', endpointOf(event)]));
  const [customer] = summariseAll(events.map((event) => ['customer', event.customer]));
  return { sampled: events.length, tags, endpoint, customer };
}
