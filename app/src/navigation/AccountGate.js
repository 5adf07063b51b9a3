import { useEffect, useState } from 'react';
import { startAccount } from '../services/account';
import { accountOf, useSession } from '../services/session';

/** Holds its children back until the signed-in account's cache and queue are loaded. */
export function AccountGate({ children }) {
  const account = useSession(accountOf);
  const [started, setStarted] = useState(null);

  useEffect(() => {
    if (!account) return undefined;
    const starting = startAccount(account);
    starting.then(() => setStarted(account));
    return () => {
      setStarted(null);
      starting.then((stop) => stop());
    };
  }, [account]);

  return account === started ? children : null;
}
