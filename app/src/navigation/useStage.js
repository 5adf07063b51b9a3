import { useEffect } from 'react';
import { useFreshProfile } from '../hooks/profile';
import { useWorkspaceId, useWorkspaces } from '../hooks/workspaces';
import { useIncomingLink } from '../services/incomingLink';
import { accountOf, openWorkspace, useSession } from '../services/session';

/** What a link has brought comes before everything else, in this order. */
const LINK_STAGES = ['otherServer', 'google', 'link', 'invite'];

/**
 * Which screens exist now: one of LINK_STAGES, signedOut, noWorkspace or inWorkspace. Null while
 * that is unknown.
 */
export function useStage() {
  const isSignedIn = Boolean(useSession(accountOf));
  const linkStage = useIncomingLink((incoming) =>
    LINK_STAGES.find((name) => incoming[name] !== undefined),
  );
  const workspaces = useWorkspaces({ enabled: isSignedIn });
  const openId = useWorkspaceId();
  const toOpen = workspaces.data?.find(({ id }) => id === openId) ?? workspaces.data?.[0];
  useFreshProfile(isSignedIn);

  useEffect(() => {
    if (isSignedIn && toOpen && toOpen.id !== openId) openWorkspace(toOpen.id);
  }, [isSignedIn, toOpen, openId]);

  if (linkStage) return { stage: linkStage };
  if (!isSignedIn) return { stage: 'signedOut' };
  if (!workspaces.data || (toOpen && toOpen.id !== openId)) return { stage: null, workspaces };
  return { stage: toOpen ? 'inWorkspace' : 'noWorkspace' };
}
