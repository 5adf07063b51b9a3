/**
 * The values that were typed or posted on some `days`, of the rows that `narrow` picks. Of two for
 * one day, the later in the list wins. A member east of the workspace may already be in its
 * tomorrow, so a period that ends today counts such a value as today's.
 */
export async function enteredPoints({ db, clock }, projectIds, days, narrow) {
  const last = days.at(-1);
  const points = await narrow(db.selectFrom('metric_points'))
    .select(['projectId', 'series', 'customName', 'unit', 'day', 'value'])
    .where('projectId', 'in', projectIds)
    .where('day', '>=', days[0].day)
    .$if(last.end <= clock.now(), (rows) => rows.where('day', '<=', last.day))
    // "manual" comes after "auto".
    .orderBy('source')
    .orderBy('day')
    .execute();
  return points.map((point) => (point.day > last.day ? { ...point, day: last.day } : point));
}
