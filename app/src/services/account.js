import { startChoices } from './choices';
import { startCache } from './queryClient';
import { forgetKeys } from './shownOnceKeys';
import { startSocket } from './socket';
import { startWriteQueue } from './writeQueue';

/** Starts all that runs for a signed-in account. Resolves to a function that stops it again. */
export async function startAccount(account) {
  const stops = await Promise.all([startCache(account), startChoices(account)]);
  stops.push(await startWriteQueue(account), startSocket(), forgetKeys);
  return () => stops.forEach((stop) => stop());
}
