import { differences } from '../../../rules/edits.js';
import { MONITOR_DEFAULTS, slugOf } from '../../../rules/monitors.js';
import { CHECK_IN_DEFAULTS } from '../../sources/checkIn.js';
import { applyPing } from './heartbeats.js';
import { changeMonitor, findMonitor, insertMonitor } from './records.js';
import { hasSchedule, retimed } from './schedule.js';

/** The heartbeat that a check-in names, made or brought up to date from its config. */
async function heartbeatFor(tx, project, { name, environment, config }) {
  const now = tx.clock.now();
  const schedule = config && hasSchedule(config, now) ? config : {};
  const identity = { projectId: project.id, slug: slugOf(name), environment };
  const known = await findMonitor(tx, identity);
  if (!known) {
    const settings = { ...MONITOR_DEFAULTS.heartbeat, ...CHECK_IN_DEFAULTS, ...schedule };
    const own = { kind: 'heartbeat', name, severity: 'error', fromCheckIn: 1 };
    return insertMonitor(tx, project, { ...settings, ...identity, ...own });
  }
  // An ingest key may be public, so it cannot change what a member set up.
  const changes = known.fromCheckIn ? differences(known, schedule) : {};
  if (Object.keys(changes).length === 0) return known;
  return changeMonitor(tx, known, { ...changes, ...retimed(known, changes, now) });
}

/** Takes what `readCheckIn` made of a Sentry `check_in` item. The project must be locked. */
export async function applyCheckIn(tx, project, checkIn) {
  await applyPing(tx, await heartbeatFor(tx, project, checkIn), checkIn.ping);
}
