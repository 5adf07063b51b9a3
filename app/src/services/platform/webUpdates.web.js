import { MINUTE, SECOND } from '../../../../rules/time';
import { useIncomingLink } from '../session/incomingLink';
import { useSession } from '../session/session';
import { useShownOnceKeys } from '../session/shownOnceKeys';
import { onSocketEvent } from '../sync/socket';
import { useWriteQueue } from '../sync/writeQueue';
import { showToast } from '../ui/toast';

const FIRST_WAIT = 2 * SECOND;
const LONGEST_WAIT = 5 * MINUTE;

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

/** Fails if the server is out of reach, or if any file of a new version could not be fetched. */
async function installNewest(workers) {
  const registration = await workers.register('/app/sw.js');
  await registration.update();
  const worker = registration.installing;
  if (!worker) return;
  await new Promise((resolve) => worker.addEventListener('statechange', resolve, { once: true }));
  if (worker.state === 'redundant') throw new Error('The new version did not install');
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

  let retry;
  const check = (wait = FIRST_WAIT) =>
    installNewest(workers).catch(() => {
      clearTimeout(retry);
      retry = setTimeout(() => check(Math.min(2 * wait, LONGEST_WAIT)), wait);
    });
  check();
  // A new version comes with a restart of the server, and so with a reconnection.
  onSocketEvent('connect', () => check());
}
