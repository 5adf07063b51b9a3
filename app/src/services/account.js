import { openAccountStorage } from './accountStorage';
import { startSnapshots } from './cache/snapshot';
import { startChoices } from './choices';
import { resetConnection } from './connection';
import { watchDepartures } from './departures';
import { forgetDownloads } from './download';
import { startPush } from './push';
import { startReconnection } from './reconnection';
import { forgetKeys } from './shownOnceKeys';
import { startWriteQueue } from './writeQueue';

/** Starts all that runs for a signed-in account. Resolves to a function that stops it again. */
export async function startAccount(account) {
  const storage = openAccountStorage(account);
  resetConnection();
  const [snapshots, stopChoices] = await Promise.all([
    startSnapshots(storage),
    startChoices(storage),
  ]);
  const stops = [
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
