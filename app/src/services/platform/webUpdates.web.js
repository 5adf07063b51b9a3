import { useIncomingLink } from '../session/incomingLink';
import { useSession } from '../session/session';
import { useShownOnceKeys } from '../session/shownOnceKeys';
import { onSocketEvent } from '../sync/socket';
import { useWriteQueue } from '../sync/writeQueue';
import { showToast } from '../ui/toast';

const reload = () => window.location.reload();

const holdsAny = (store) => Object.values(store.getState()).some(Boolean);

/** Whether a reload would lose something that lives only in this page. */
const holdsWork = () =>
  !useSession.getState().token ||
  holdsAny(useIncomingLink) ||
  holdsAny(useShownOnceKeys) ||
  useWriteQueue.getState().writes.some(({ isUnsaved }) => isUnsaved) ||
  [...document.querySelectorAll('textarea, input:not([type=checkbox])')].some(({ value }) => value);

function reloadWhenHarmless() {
  const isUnattended = () => document.hidden || navigator.userActivation?.hasBeenActive === false;
  const reloadIfUnattended = () => isUnattended() && !holdsWork() && reload();
  showToast('A new version is ready', { label: 'Reload', onPress: reload });
  document.addEventListener('visibilitychange', reloadIfUnattended);
  reloadIfUnattended();
}

/** Installs the service worker that starts the app offline, and moves to each new version. */
export function keepWebAppCurrent() {
  const workers = navigator.serviceWorker;
  // Browsers offer service workers only over HTTPS and on localhost.
  if (!workers) return;
  let wasControlled = Boolean(workers.controller);
  workers.addEventListener('controllerchange', () => {
    if (wasControlled) reloadWhenHarmless();
    wasControlled = true;
  });

  // With the server out of reach there is nothing to install, and the next check tries again.
  const check = () =>
    workers
      .register('/app/sw.js')
      .then((registration) => registration.update())
      .catch(() => {});
  check();
  // A new version comes with a restart of the server, and so with a reconnection.
  onSocketEvent('connect', check);
}
