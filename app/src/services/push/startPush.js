import { AppState } from 'react-native';
import { create } from 'zustand';
import { accountOf, useSession } from '../session/session';
import { onSocketEvent } from '../sync/socket';
import { startBackgroundChecks, stopBackgroundChecks } from './background';
import { PushGateway } from './gateway';
import { checkIn, readPermission, receiveEnding, receivePush } from './inbox';

/** A tapped push, `{message, action}`, until navigation has followed it. */
export const useTappedPush = create(() => ({ tap: null }));

// The server keeps what was not confirmed, so the next check-in makes up for any failure here.
const quietly = (work) => work.catch(() => {});

/** Asks the system for permission. Call it from a tap, since browsers ignore any other request. */
export async function allowPushes() {
  await PushGateway.prepare();
  await PushGateway.requestPermission();
  await quietly(checkIn());
}

function onAppStateChange(state) {
  if (state !== 'active') return;
  // In this order, because Android empties the tray when the badge is cleared.
  quietly(PushGateway.clearBadge().finally(checkIn));
}

/** Receives the signed-in account's pushes. Resolves to a function that stops that. */
export async function startPush() {
  const account = accountOf(useSession.getState());
  await quietly(readPermission());
  const appState = AppState.addEventListener('change', onAppStateChange);
  const stops = [
    () => appState.remove(),
    onSocketEvent('connect', () => quietly(checkIn())),
    PushGateway.onReceive((message) => quietly(receivePush(message))),
    PushGateway.onEnding((ending) => quietly(receiveEnding(ending))),
    PushGateway.onTap((tap) => useTappedPush.setState({ tap })),
  ];
  onAppStateChange('active');
  quietly(startBackgroundChecks());

  return () => {
    stops.forEach((stop) => stop());
    // Android also ends the screens of an account that stays signed in, and must still be paged.
    if (accountOf(useSession.getState()) === account) return;
    useTappedPush.setState({ tap: null });
    [PushGateway.dismissAll(), PushGateway.clearBadge(), stopBackgroundChecks()].forEach(quietly);
  };
}
