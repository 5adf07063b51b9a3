import NetInfo from '@react-native-community/netinfo';
import { modelName } from 'expo-device';

// Left alone, NetInfo probes an address of Google's. Only our own server's answers count here.
NetInfo.configure({ reachabilityShouldRun: () => false, useNativeReachability: false });

/** Calls `handler` when the device changes networks, until the returned function is called. */
export function onNetworkChange(handler) {
  let network;
  return NetInfo.addEventListener(({ type }) => {
    if (network && type !== network) handler();
    network = type;
  });
}

/** A phone runs one copy of the app, so nothing else changes its storage. */
export const onStoredElsewhere = () => () => {};

/** A phone lets a call finish for some seconds after the app has left the screen. */
export const OUTLIVE_THE_APP = {};

export const deviceName = modelName ?? undefined;
