import { SECOND } from '../../../rules/time.js';
import { rewindOutbox } from '../paging/rewind.js';
import { lockProject } from '../scope/locks.js';
import { changeMonitor, watchedMonitors } from './records.js';

// A little more than the time between two rounds.
const SINCE_THE_CHANGE = 6 * SECOND;

/** A cron schedule names times of day, which follow the clock. All other waits are lengths of time. */
function rewound({ cron, runningSince, lastSuccessAt, dueAt }, by, now) {
  const heardAt = runningSince ?? lastSuccessAt;
  const isOnTheNewClock = heardAt <= now && now - heardAt < SINCE_THE_CHANGE;
  if (isOnTheNewClock || (cron && !runningSince)) return undefined;
  return { dueAt: dueAt - by, runningSince: runningSince && runningSince - by };
}

/** Keeps checks, heartbeats and pushes at their pace after the clock was set back `by` so much. */
export async function followClockBack(tx, by) {
  const expected = watchedMonitors(tx).where('dueAt', 'is not', null);
  const projects = await expected.select('projectId').distinct().orderBy('projectId').execute();
  for (const { projectId } of projects) await lockProject(tx, projectId);
  for (const monitor of await expected.selectAll('monitors').execute()) {
    const changes = rewound(monitor, by, tx.clock.now());
    if (changes) await changeMonitor(tx, monitor, changes);
  }
  await rewindOutbox(tx, by);
}
