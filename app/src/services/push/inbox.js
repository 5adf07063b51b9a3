import { create } from 'zustand';
import { accountOf, useSession } from '../session/session';
import { api } from '../sync/http';
import { PushGateway } from './gateway';

export const usePushPermission = create(() => ({ permission: null }));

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
  usePushPermission.setState({ permission });
  return permission;
}

/** Shows a push and only then confirms it, so that the server never counts one that nobody saw. */
export async function receivePush(message) {
  if ((await readPermission()) !== 'granted') {
    await api.delete('/me/device');
    return;
  }
  await showOnce(message);
  await api.post('/me/device/confirm', { deliveryIds: message.deliveryIds });
}

/** Tells the server whether this device can show pushes, and shows what it has missed. */
export async function checkIn() {
  const account = accountOf(useSession.getState());
  if ((await readPermission()) !== 'granted') {
    await api.delete('/me/device');
    return;
  }
  const { data: missed } = await api.post('/me/device', { token: await PushGateway.register() });
  for (const message of missed) {
    if (accountOf(useSession.getState()) === account) await receivePush(message);
  }
}
