import { useEffect } from 'react';
import { triageWrite } from '../hooks/data/alerts';
import { useWorkspaceId, useWorkspaces } from '../hooks/data/workspaces';
import { useTappedPush } from '../services/push/startPush';
import { openWorkspace } from '../services/session/session';
import { enqueueWrite } from '../services/sync/writeQueue';
import { showToast } from '../services/ui/toast';
import { navigationRef } from './navigationRef';
import { openPath } from './openPath';

/** A button answers only what its push said: if the alert has got worse since, the server asks. */
const answer = ({ alert, workspaceId }, action) =>
  enqueueWrite({
    ...triageWrite({ ...alert, workspaceId }, action),
    body: { seenEscalatedAt: alert.escalatedAt },
    reapplyBody: {},
  });

function follow({ message, action }) {
  useTappedPush.setState({ tap: null });
  if (action) answer(message, action);
  openPath(message.url.slice(message.url.indexOf('/app/')));
}

/** Opens what a tapped push is about, in its own workspace, as soon as the screens exist. */
export function usePushNavigation() {
  const tap = useTappedPush((state) => state.tap);
  const workspaces = useWorkspaces({ enabled: Boolean(tap) }).data;
  const openId = useWorkspaceId();

  useEffect(() => {
    if (!tap || !workspaces) return undefined;
    const wantedId = tap.message.workspaceId ?? openId;
    if (!workspaces.some(({ id }) => id === wantedId)) {
      useTappedPush.setState({ tap: null });
      showToast('That is gone: you are no longer in its workspace');
    } else if (wantedId !== openId) {
      openWorkspace(wantedId);
    } else if (navigationRef.isReady()) {
      follow(tap);
    } else {
      return navigationRef.addListener('ready', () => follow(tap));
    }
    return undefined;
  }, [tap, workspaces, openId]);
}
