import AsyncStorage from '@react-native-async-storage/async-storage';
import { newId } from '../../utils/ids';
import { onSocketEvent } from '../sync/socket';
import { notifier } from './notifier';

const TOKEN_KEY = 'watchpost:pushToken';

/**
 * How pushes reach this device: over the app's own socket, shown by the system.
 * - `register()` resolves to the token that names this installation;
 * - `onReceive(handler)` hears each push, until the function that it returns is called;
 * - `onEnding(handler)` hears how the alert of an earlier push ended;
 * - `permissionState()` resolves to granted, denied, undetermined or unavailable.
 */
export const PushGateway = {
  ...notifier,
  async register() {
    await notifier.prepare();
    const known = await AsyncStorage.getItem(TOKEN_KEY);
    if (known) return known;
    const token = newId();
    await AsyncStorage.setItem(TOKEN_KEY, token);
    return token;
  },
  onReceive: (handler) => onSocketEvent('push:message', handler),
  onEnding: (handler) => onSocketEvent('push:ending', handler),
};
