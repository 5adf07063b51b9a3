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

/** Options that let a small call finish after its tab is closed. */
export const OUTLIVE_THE_APP = { adapter: 'fetch', fetchOptions: { keepalive: true } };

/** The server names a browser by its user agent. */
export const deviceName = undefined;
