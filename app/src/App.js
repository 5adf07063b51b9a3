import './config/validation';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';
import { AccountGate } from './navigation/AccountGate';
import { RootNavigator } from './navigation/RootNavigator';
import { Providers } from './Providers';
import { watchIncomingLinks } from './services/incomingLink';
import { usePreferences } from './services/preferences';
import { restoreSession } from './services/session';
import { keepWebAppCurrent } from './services/webUpdates';
import { FONT_FILES } from './theme/type';

// A font that fails to load must not keep anyone from their alerts.
const prepare = () =>
  Promise.allSettled([
    loadAsync({ ...FONT_FILES, ...Ionicons.font }),
    usePreferences.persist.rehydrate(),
    restoreSession(),
    watchIncomingLinks(),
  ]);

export function App() {
  const [isPrepared, setPrepared] = useState(false);
  useEffect(() => {
    prepare().then(() => {
      setPrepared(true);
      keepWebAppCurrent();
    });
  }, []);
  return (
    <Providers>
      {isPrepared && (
        <AccountGate>
          <RootNavigator />
        </AccountGate>
      )}
    </Providers>
  );
}
