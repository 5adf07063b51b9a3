import { useEffect } from 'react';
import { ACTIVE_STATUSES } from '../../../../rules/alerts';
import { StackScreen } from '../../components/common/Screen';
import { EmptyState, Skeleton } from '../../components/common/States';
import { useWorkspaceId, useWorkspaces } from '../../hooks/data/workspaces';
import { useChoice } from '../../hooks/ui/useChoice';
import { openWorkspace } from '../../services/session/session';

/** Where a summary's link leads: on to the Alerts tab of its workspace, with no filter in the way. */
export function WorkspaceAlertsScreen({ navigation, route }) {
  const wantedId = route.params.id;
  const openId = useWorkspaceId();
  const isMember = useWorkspaces().data?.some(({ id }) => id === wantedId);
  const [, setFilters] = useChoice('alertFilters');

  useEffect(() => {
    if (!isMember) return;
    if (wantedId !== openId) {
      openWorkspace(wantedId);
      return;
    }
    setFilters({ status: ACTIVE_STATUSES });
    navigation.reset({ routes: [{ name: 'Tabs', params: { screen: 'Alerts' } }] });
  }, [isMember, wantedId, openId, setFilters, navigation]);

  return (
    <StackScreen title="Alerts">
      {isMember ? (
        <Skeleton />
      ) : (
        <EmptyState
          icon="help"
          title="These alerts are gone"
          message="They are in a workspace that you are not in."
        />
      )}
    </StackScreen>
  );
}
