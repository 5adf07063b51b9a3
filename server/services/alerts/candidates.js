import { sql } from 'kysely';
import { lookUpReusing } from '../../db/reuse.js';

const GROUPING_COLUMNS = [
  'id',
  'workspaceId',
  'projectId',
  'groupKey',
  'status',
  'severity',
  'eventCount',
  'userCount',
  'places',
  'ownCode',
  'unindexedSince',
  'lastSeen',
  'lastRelease',
  'resolvedAt',
  'mutedUntil',
  'firedInMuteUntil',
  'muteReason',
  'actedAt',
  'inNextRelease',
  'oldReleaseEvents',
  'hasRecovered',
  'pace',
  'busySince',
  'source',
  'version',
];

// The first version masked codes, so only its alert's message says which one the alert is about.
const firstVersionMessage = sql`case when "fingerprintVersion" = 1 then message end`;

const byKeys = (projectId, values) => ({ projectId, column: 'groupKey', values });

function findAlerts(db, projectId, keys) {
  const select = () =>
    db
      .selectFrom('alerts')
      .select([...GROUPING_COLUMNS, firstVersionMessage.as('firstVersionMessage')]);
  return lookUpReusing(db, 'candidates', select, byKeys(projectId, keys));
}

/** The `furtherKeys` among these events' keys, and the `alerts` that any of their keys lead to. */
export async function findCandidates({ db }, projectId, events) {
  const distinct = new Set();
  for (const { groupKey, earlierKeys } of events) {
    distinct.add(groupKey);
    for (const { key } of earlierKeys) distinct.add(key);
  }
  const keys = [...distinct];
  const [own, furtherKeys] = await Promise.all([
    findAlerts(db, projectId, keys),
    lookUpReusing(
      db,
      'further keys',
      () => db.selectFrom('alert_keys').selectAll(),
      byKeys(projectId, keys),
    ),
  ]);
  const ledTo = new Set(
    furtherKeys.map(({ leadsTo }) => leadsTo).filter((key) => !distinct.has(key)),
  );
  const others = await findAlerts(db, projectId, [...ledTo]);
  return { alerts: [...own, ...others], furtherKeys };
}
