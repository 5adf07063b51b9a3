import { forgetDownloads } from '../platform/download';
import { startPush } from '../push/startPush';
import { startPauses } from '../sync/cache/pauses';
import { startSnapshots } from '../sync/cache/snapshot';
import { resetConnection } from '../sync/connection';
import { watchDepartures } from '../sync/departures';
import { startReconnection } from '../sync/reconnection';
import { startWriteQueue } from '../sync/writeQueue';
import { openAccountStorage } from './accountStorage';
import { startChoices } from './choices';
import { forgetKeys } from './shownOnceKeys';

/** Starts all that runs for a signed-in account. Resolves to a function that stops it again. */
export async function startAccount(account) {
  const storage = openAccountStorage(account);
  resetConnection();
  const [snapshots, stopChoices] = await Promise.all([
    startSnapshots(storage),
    startChoices(storage),
  ]);
  const stops = [
    startPauses(),
    stopChoices,
    await startWriteQueue(storage),
    await startPush(),
    watchDepartures(),
    startReconnection({ onLeave: snapshots.save }),
    snapshots.stop,
    forgetKeys,
    forgetDownloads,
    resetConnection,
    storage.close,
  ];
  return () => stops.forEach((stop) => stop());
}
