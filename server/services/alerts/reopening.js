import { orderBy, partition, uniqBy } from 'es-toolkit/array';

const groupOf = ({ projectId, groupKey }) => `${projectId} ${groupKey}`;

/** Those of some locked alerts that can be open, since a group has only one that is unresolved. */
export async function reopenable({ db }, alerts) {
  const [resolved, others] = partition(alerts, ({ status }) => status === 'resolved');
  if (resolved.length === 0) return others;
  const valuesOf = (column) => [...new Set(resolved.map((alert) => alert[column]))];
  const unresolved = await db
    .selectFrom('alerts')
    .select(['projectId', 'groupKey'])
    .where('projectId', 'in', valuesOf('projectId'))
    .where('groupKey', 'in', valuesOf('groupKey'))
    .where('status', '<>', 'resolved')
    .execute();
  const taken = new Set(unresolved.map(groupOf));
  const latest = uniqBy(orderBy(resolved, ['lastSeen'], ['desc']), groupOf);
  return [...others, ...latest.filter((alert) => !taken.has(groupOf(alert)))];
}
