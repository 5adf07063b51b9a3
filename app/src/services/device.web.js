import { tokenStore } from './tokenStore';
import { useSession } from './session';

function listen(event, listener) {
  window.addEventListener(event, listener);
  return () => window.removeEventListener(event, listener);
}

/** Calls `handler` when the device changes networks, until the returned function is called. */
export function onNetworkChange(handler) {
  const stops = [listen('online', handler), listen('offline', handler)];
  return () => stops.forEach((stop) => stop());
}

/** Calls `handler` when another tab changes a stored key that starts with `prefix`. */
export const onStoredElsewhere = (prefix, handler) =>
  listen('storage', ({ key }) => (key ?? prefix).startsWith(prefix) && handler());

/** A tab that stayed open would save again what another tab has just wiped. */
export const restartOnSignOutElsewhere = (storage) =>
  listen('storage', async () => {
    if ((await tokenStore.read()) === useSession.getState().token) return;
    storage.close();
    window.location.reload();
  });

/** Options that let a small call finish after its tab is closed. */
export const OUTLIVE_THE_APP = { adapter: 'fetch', fetchOptions: { keepalive: true } };
