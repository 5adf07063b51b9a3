import { StyleSheet } from 'react-native';
import { ITEM_STATUSES } from '../../../../rules/items';
import { plural } from '../../../../rules/text';
import { ArchivedNotice } from '../../components/common/ArchivedNotice';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { IconButton } from '../../components/common/IconButton';
import { Row } from '../../components/common/Layout';
import { StackScreen } from '../../components/common/Screen';
import { EmptyState, NotLoaded } from '../../components/common/States';
import { OpenBugs } from '../../components/releases/OpenBugs';
import { ReleaseAlerts } from '../../components/releases/ReleaseAlerts';
import { ReleaseSummary } from '../../components/releases/ReleaseSummary';
import { StatusGroup } from '../../components/releases/StatusGroup';
import { useReleaseAlerts } from '../../hooks/data/deploys';
import { useItems } from '../../hooks/data/items';
import { editRelease, useRelease } from '../../hooks/data/releases';
import { useFollowWorkspace, useProject } from '../../hooks/data/workspaces';
import { confirm } from '../../services/ui/confirm';

const NEXT_MOVES = {
  planned: { label: 'Start', to: 'in_progress' },
  in_progress: { label: 'Mark released', to: 'released' },
};

async function move(release, state) {
  const left = release.itemCount - release.doneCount;
  const question = {
    title: `Mark ${release.version} released?`,
    message: `${plural(left, 'item is', 'items are')} not done.`,
    action: 'Mark released',
  };
  if (state !== 'released' || left === 0 || (await confirm(question))) {
    editRelease(release, { state });
  }
}

function ReleaseDetail({ release, navigation }) {
  const { id, projectId } = release;
  const project = useProject(projectId);
  const readOnly = project?.archived ?? false;
  // The release's own count lacks items that are not sent yet.
  const anyItem = useItems({ projectId, releaseId: id, status: ITEM_STATUSES, limit: 1 }).data;
  const alerts = useReleaseAlerts(id);
  const { to, ...nextMove } = NEXT_MOVES[release.state] ?? {};
  const edit = () => navigation.navigate('ReleaseEdit', { id });
  const addItem = () => navigation.navigate('ItemEdit', { type: 'task', projectId, releaseId: id });
  const footer = (
    <Row wrap gap={10}>
      <Button kind="secondary" label="Add item" onPress={addItem} style={styles.button} />
      {to && <Button {...nextMove} onPress={() => move(release, to)} style={styles.button} />}
    </Row>
  );
  return (
    <StackScreen
      title="Release"
      actions={!readOnly && <IconButton icon="create-outline" label="Edit" onPress={edit} />}
      footer={!readOnly && release.state !== 'cancelled' && footer}
    >
      {readOnly && <ArchivedNotice />}
      <Card title={project?.name}>
        <ReleaseSummary
          release={release}
          variant="detailTitle"
          activeAlerts={alerts.firstPage?.active}
        />
      </Card>
      <ReleaseAlerts alerts={alerts} release={release} />
      <OpenBugs bySeverity={release.openBugsBySeverity} />
      {ITEM_STATUSES.map((status) => (
        <StatusGroup key={status} release={release} status={status} />
      ))}
      {release.itemCount === 0 && !anyItem?.length && (
        <EmptyState
          icon="checkbox-outline"
          title="No items yet"
          message="Add one here, or edit a bug or a task and choose this release."
        />
      )}
    </StackScreen>
  );
}

export function ReleaseDetailScreen({ navigation, route }) {
  const query = useRelease(route.params.id);
  useFollowWorkspace(query.data?.workspaceId);
  if (query.data) return <ReleaseDetail release={query.data} navigation={navigation} />;
  return (
    <StackScreen title="Release">
      <NotLoaded query={query} what="This release" />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
