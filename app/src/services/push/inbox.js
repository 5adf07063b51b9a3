import { create } from 'zustand';
import { accountOf, useSession } from '../session/session';
import { request } from '../sync/http';
import { PushGateway } from './gateway';

export const usePushPermission = create(() => ({ permission: null, channels: [] }));

// The server repeats a push until it is confirmed, and a repeat must not ring again.
const showings = new Map();
const REMEMBERED_SHOWINGS = 5000;

async function showOnce({ deliveryIds, ...message }) {
  if (deliveryIds.some((id) => !showings.has(id))) {
    if (showings.size > REMEMBERED_SHOWINGS) showings.clear();
    const showing = PushGateway.show(message);
    for (const id of deliveryIds) showings.set(id, showing);
    showing.catch(() => deliveryIds.forEach((id) => showings.delete(id)));
  }
  await Promise.all(deliveryIds.map((id) => showings.get(id)));
}

export async function readPermission() {
  const permission = await PushGateway.permissionState();
  usePushPermission.setState({ permission, channels: await PushGateway.channels() });
  return permission;
}

// These are harmless to repeat, so the server need not remember a key for each.
const post = (url, data) => request({ method: 'POST', url, data });
const unregister = () => request({ method: 'DELETE', url: '/me/device' });

/** Shows a push and only then confirms it, so that the server never counts one that nobody saw. */
export async function receivePush(message) {
  if ((await readPermission()) !== 'granted') {
    await unregister();
    return;
  }
  await showOnce(message);
  await post('/me/device/confirm', { deliveryIds: message.deliveryIds });
}

/** Rewrites a notification that is still showing, without a sound. */
export async function receiveEnding({ deliveryIds, ...ending }) {
  await PushGateway.replace(ending);
  await post('/me/device/confirm', { deliveryIds });
}

/** Tells the server whether this device can show pushes, and shows what it has missed. */
export async function checkIn() {
  const account = accountOf(useSession.getState());
  if ((await readPermission()) !== 'granted') {
    await unregister();
    return;
  }
  const { data: missed, endings = [] } = await post('/me/device', {
    token: await PushGateway.register(),
  });
  for (const message of missed) {
    // One that cannot be shown, as in a channel that is turned off, must not hold up the rest.
    if (accountOf(useSession.getState()) === account) await receivePush(message).catch(() => {});
  }
  for (const ending of endings) await receiveEnding(ending);
}
