import { getPathFromState } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { forgetIncoming, useIncomingLink } from '../services/session/incomingLink';
import { useSession } from '../services/session/session';
import { linking } from './linking';
import { navigationRef } from './navigationRef';
import { openPath } from './openPath';

const { config } = linking;

/** A session that runs out leads back to the screen that it ran out on. */
const keepPlaceOnExpiry = () =>
  useSession.subscribe(({ lapsed }, before) => {
    if (!lapsed || before.lapsed || !navigationRef.isReady()) return;
    const path = getPathFromState(navigationRef.getRootState(), config);
    useIncomingLink.setState({ destination: path.slice(`/${config.path}`.length) });
  });

/** Opens the screen that a link named, once it exists. Returns the navigator's `onReady`. */
export function useDestination(isInWorkspace) {
  const destination = useIncomingLink((incoming) => incoming.destination);

  const open = useCallback(() => {
    if (!isInWorkspace || !destination || !navigationRef.isReady()) return;
    // The session may have run out between this render and its effects.
    if (useSession.getState().lapsed) return;
    forgetIncoming('destination');
    openPath(`/${config.path}${destination}`);
  }, [isInWorkspace, destination]);

  useEffect(open, [open]);
  useEffect(() => (isInWorkspace ? keepPlaceOnExpiry() : undefined), [isInWorkspace]);
  return open;
}
