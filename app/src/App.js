import './config/validation';
import { useEffect, useState } from 'react';
import { AccountGate } from './navigation/AccountGate';
import { RootNavigator } from './navigation/RootNavigator';
import { Providers } from './Providers';
import { loadFonts } from './services/platform/fonts';
import { keepWebAppCurrent } from './services/platform/webUpdates';
import { watchIncomingLinks } from './services/session/incomingLink';
import { usePreferences } from './services/session/preferences';
import { restoreSession } from './services/session/session';

// A font that fails to load must not keep anyone from their alerts.
const prepare = () =>
  Promise.allSettled([
    loadFonts(),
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
