// A merged alert lives on as a part of the one that took it in, under the id that it had.

/** The alert that an id was merged into, or else the id itself. */
export async function survivorOf({ db }, id) {
  const part = await db
    .selectFrom('alert_parts')
    .select('alertId')
    .where('id', '=', id)
    .executeTakeFirst();
  return part?.alertId ?? id;
}

/** The ids of these alerts and of earlier ones of the same problems, whose merges still hold. */
export const sameProblems = (db, projectId, groupKeys) =>
  db
    .selectFrom('alerts')
    .select('id')
    .where('projectId', '=', projectId)
    .where('groupKey', 'in', groupKeys);

/** `hasKeys` while a part's later events join the alert. */
export const partsOf = (db, { projectId, groupKey }) =>
  db
    .selectFrom('alert_parts')
    .selectAll()
    .select((eb) =>
      eb
        .selectFrom('alert_keys')
        .select('partId')
        .whereRef('alert_keys.alertId', '=', 'alert_parts.alertId')
        .whereRef('partId', '=', 'alert_parts.id')
        .limit(1)
        .as('hasKeys'),
    )
    .where('alertId', 'in', sameProblems(db, projectId, [groupKey]));
