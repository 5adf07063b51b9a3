import { useDeferredValue, useEffect, useState } from 'react';
import { AlertsOnHand } from '../components/sync/AlertsOnHand';
import { ConflictSheet } from '../components/sync/ConflictSheet';
import { startAccount } from '../services/session/account';
import { accountOf, useSession } from '../services/session/session';
import { navigationRef } from './navigationRef';

// Accounts share the one cache and queue, so each starts only once the one before has stopped.
let stopped = Promise.resolve();

/** Holds its children back until the signed-in account's cache and queue are loaded. */
export function AccountGate({ children }) {
  const account = useSession(accountOf);
  // The same person may sign in again, and the socket must then use the new token.
  const token = useSession((session) => account && session.token);
  const hasWorkspace = useSession((session) => Boolean(session.workspaceId));
  const [startedWith, setStartedWith] = useState(null);
  // What is only kept on hand waits for the first screen.
  const isDrawn = useDeferredValue(startedWith) === startedWith;

  useEffect(() => {
    if (!account) return undefined;
    const starting = stopped.then(() => startAccount(account));
    starting.then(() => setStartedWith(token));
    return () => {
      stopped = starting.then((stop) => stop()).finally(() => setStartedWith(null));
    };
  }, [account, token]);

  if (token !== startedWith) return null;
  return (
    <>
      {children}
      {account && hasWorkspace && isDrawn && <AlertsOnHand />}
      {account && <ConflictSheet navigate={navigationRef.navigate} />}
    </>
  );
}
