import { useEffect } from 'react';
import { useProfile, useWorkspaceId, useWorkspaces } from '../hooks/workspaces';
import { openWorkspace } from '../services/session';

/** Which screens exist now: signedOut, noWorkspace or inWorkspace. Null while that is unknown. */
export function useStage() {
  const isSignedIn = Boolean(useProfile());
  const workspaces = useWorkspaces({ enabled: isSignedIn });
  const openId = useWorkspaceId();
  const toOpen = workspaces.data?.find(({ id }) => id === openId) ?? workspaces.data?.[0];

  useEffect(() => {
    if (toOpen && toOpen.id !== openId) openWorkspace(toOpen.id);
  }, [toOpen, openId]);

  if (!isSignedIn) return { stage: 'signedOut' };
  if (!workspaces.data || (toOpen && toOpen.id !== openId)) return { stage: null, workspaces };
  return { stage: toOpen ? 'inWorkspace' : 'noWorkspace' };
}
