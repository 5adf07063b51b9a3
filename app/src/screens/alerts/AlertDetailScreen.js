import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { noteBody } from '../../../../rules/alerts';
import { ActionBar } from '../../components/alertDetail/ActionBar';
import { AfterDeploy } from '../../components/alertDetail/AfterDeploy';
import { AlertMenu } from '../../components/alertDetail/AlertMenu';
import { History } from '../../components/alertDetail/History';
import { NextReleaseButton } from '../../components/alertDetail/NextReleaseButton';
import { Overview, Patterns } from '../../components/alertDetail/Overview';
import { RecentEvents } from '../../components/alertDetail/RecentEvents';
import { Summary } from '../../components/alertDetail/Summary';
import { ArchivedNotice } from '../../components/common/ArchivedNotice';
import { Segmented } from '../../components/common/Chips';
import { Composer } from '../../components/common/Composer';
import { StackScreen } from '../../components/common/Screen';
import { NotLoaded } from '../../components/common/States';
import { TwoColumns } from '../../components/common/TwoColumns';
import { DeliveryLog } from '../../components/push/DeliveryLog';
import { ItemRow } from '../../components/work/ItemRow';
import { addNote, useFollowAlert } from '../../hooks/data/alertDetails';
import { useAlert } from '../../hooks/data/alerts';
import { useLinkedBug } from '../../hooks/data/items';
import { useFollowWorkspace, useProject } from '../../hooks/data/workspaces';
import { useIsWide } from '../../hooks/ui/useIsWide';

const TITLE = 'Alert';

const PANELS = [
  { value: 'overview', label: 'Overview' },
  { value: 'events', label: 'Events' },
  { value: 'history', label: 'History' },
];

function AlertDetail({ alert }) {
  const [panel, setPanel] = useState('overview');
  useFollowAlert(alert);
  const bug = useLinkedBug(alert);
  const isReadOnly = Boolean(useProject(alert.projectId)?.archived);
  const hasBug = Boolean(bug ?? alert.linkedItemId);
  const isHistory = panel === 'history';
  const isDesk = useIsWide('desk');
  const patterns = <Patterns alert={alert} />;

  const footer = (
    <>
      {/* Hidden, not removed, so that a half-written note outlasts a look at the stack. */}
      <View style={!isHistory && styles.hidden}>
        <Composer
          label="Note"
          placeholder="Add a note"
          schema={noteBody}
          onSend={(body) => addNote(alert, body)}
        />
      </View>
      <ActionBar alert={alert} hasBug={hasBug} showsLesser={!isHistory} />
    </>
  );
  return (
    <StackScreen
      title={TITLE}
      actions={<AlertMenu alert={alert} isReadOnly={isReadOnly} />}
      footer={!isReadOnly && footer}
      wide={isDesk}
    >
      {isReadOnly && <ArchivedNotice />}
      <TwoColumns
        fit={isDesk}
        firstShare="40%"
        first={
          <>
            <Summary alert={alert} />
            <AfterDeploy alert={alert} />
            {!isReadOnly && <NextReleaseButton alert={alert} />}
            {bug && <ItemRow item={bug} />}
            {isDesk && patterns}
          </>
        }
        second={
          <>
            <Segmented label="Section" options={PANELS} value={panel} onChange={setPanel} />
            {panel === 'overview' && <Overview alert={alert} patterns={!isDesk && patterns} />}
            {panel === 'events' && <RecentEvents alert={alert} />}
            {isHistory && <History alert={alert} isReadOnly={isReadOnly} />}
            {isHistory && <DeliveryLog alertId={alert.id} />}
          </>
        }
      />
    </StackScreen>
  );
}

/** The whole screen, pushed or beside the list. `onMoved(id)` follows an alert that was merged. */
export function AlertDetailOf({ id, onMoved }) {
  const query = useAlert(id);
  const { movedTo } = query;
  useEffect(() => {
    if (movedTo) onMoved(movedTo);
  }, [movedTo, onMoved]);
  useFollowWorkspace(query.data?.workspaceId);
  // A push can bring another alert to this same screen.
  if (query.data) return <AlertDetail key={query.data.id} alert={query.data} />;
  return (
    <StackScreen title={TITLE}>
      <NotLoaded query={query} what="This alert" />
    </StackScreen>
  );
}

export function AlertDetailScreen({ route, navigation }) {
  const follow = useCallback((id) => navigation.setParams({ id }), [navigation]);
  return <AlertDetailOf id={route.params.id} onMoved={follow} />;
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
