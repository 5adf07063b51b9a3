import { PUSH } from '../../../rules/push.js';
import { lockOutbox } from '../delivery/outbox.js';

/**
 * After the wall clock was set back `by` some milliseconds, moves the outbox's waits with it, so
 * that none lasts longer. What quiet hours hold waits for a time of day, and stays.
 */
export async function rewindOutbox(tx, by) {
  await lockOutbox(tx);
  const now = tx.clock.now();
  const rewind = (table, column, after = now) =>
    tx.db
      .updateTable(table)
      .set((eb) => ({ [column]: eb(column, '-', by) }))
      .where(column, '>', after);
  await Promise.all([
    rewind('push_pages', 'dueAt').where('state', '<>', 'held').execute(),
    rewind('push_pages', 'sentAt', now - PUSH.window).execute(),
    rewind('push_deliveries', 'dueAt').where('state', '<>', 'held').execute(),
    rewind('push_deliveries', 'createdAt').execute(),
    rewind('push_destinations', 'pausedUntil').execute(),
    rewind('team_channels', 'pausedUntil').execute(),
    rewind('pushes', 'createdAt', now - PUSH.stormPeriod).execute(),
  ]);
  const escalations = await rewind('escalations', 'checkAt')
    .returning(['id', 'progress'])
    .execute();
  for (const { id, progress } of escalations) {
    const { dueAt, steps, ...rest } = JSON.parse(progress);
    const earlier = steps.map((step) => ({ ...step, at: step.at - by }));
    await tx.db
      .updateTable('escalations')
      .set({ progress: JSON.stringify({ ...rest, steps: earlier, dueAt: dueAt && dueAt - by }) })
      .where('id', '=', id)
      .execute();
  }
  tx.wake('push');
  tx.wake('push-attempts');
}
