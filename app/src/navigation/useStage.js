import { useEffect, useRef } from 'react';
import { useFreshProfile } from '../hooks/data/profile';
import { useWorkspaceId, useWorkspaces } from '../hooks/data/workspaces';
import { useIncomingLink } from '../services/session/incomingLink';
import { accountOf, openWorkspace, useSession } from '../services/session/session';
import { announceDeparture } from '../services/sync/departures';

/** What a link has brought comes before everything else, in this order. */
function useLinkStage() {
  const serverUrl = useSession((session) => session.serverUrl);
  return useIncomingLink(({ server = serverUrl, ...incoming }) =>
    server === serverUrl
      ? ['google', 'link', 'invite'].find((name) => incoming[name] !== undefined)
      : 'otherServer',
  );
}

/** Says why the screen has changed when the open workspace goes. Its owner deleted it, and knows. */
function useDepartureNotice(workspaces, open) {
  const lastOpen = useRef();
  useEffect(() => {
    const last = lastOpen.current;
    lastOpen.current = open;
    const isGone = last && workspaces?.every(({ id }) => id !== last.id);
    if (isGone && last.role !== 'owner') announceDeparture();
  }, [workspaces, open]);
}

/**
 * Which screens exist now: otherServer, google, link, invite, signedOut, noWorkspace or
 * inWorkspace. Null while that is unknown.
 */
export function useStage() {
  const isSignedIn = Boolean(useSession(accountOf));
  const linkStage = useLinkStage();
  const workspaces = useWorkspaces({ enabled: isSignedIn });
  const openId = useWorkspaceId();
  const toOpen = workspaces.data?.find(({ id }) => id === openId) ?? workspaces.data?.[0];
  useFreshProfile(isSignedIn);
  useDepartureNotice(workspaces.data, toOpen);

  useEffect(() => {
    if (isSignedIn && toOpen && toOpen.id !== openId) openWorkspace(toOpen.id);
  }, [isSignedIn, toOpen, openId]);

  if (linkStage) return { stage: linkStage };
  if (!isSignedIn) return { stage: 'signedOut' };
  if (!workspaces.data || (toOpen && toOpen.id !== openId)) return { stage: null, workspaces };
  return { stage: toOpen ? 'inWorkspace' : 'noWorkspace' };
}
