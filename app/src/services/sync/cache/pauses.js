import { delay } from 'es-toolkit/promise/delay';

let account = null;

/** Lets the cache keep time for an account. Returns a stop, which cuts every pause short. */
export function startPauses() {
  const started = new AbortController();
  account = started;
  return () => started.abort();
}

/** Resolves to true after that long, or to false as soon as the account is signed out. */
export const pause = async (milliseconds) =>
  account !== null &&
  delay(milliseconds, { signal: account.signal }).then(
    () => true,
    () => false,
  );
