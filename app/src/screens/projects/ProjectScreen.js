import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { projectName } from '../../../../rules/workspaces';
import { FieldSheet } from '../../components/accounts/FieldSheet';
import { Notice } from '../../components/common/Notice';
import { GroupRow, RowGroup } from '../../components/common/RowGroup';
import { StackScreen } from '../../components/common/Screen';
import { Loaded } from '../../components/common/States';
import { Text } from '../../components/common/Text';
import { RotateKeySheet } from '../../components/connect/RotateKeySheet';
import {
  useArchiveProject,
  useProjectById,
  useRenameProject,
  useRestoreProject,
} from '../../hooks/data/projects';
import { useCan, useFollowWorkspace } from '../../hooks/data/workspaces';
import { useChoice } from '../../hooks/ui/useChoice';

function RenameSheet({ project, onClose }) {
  return (
    <FieldSheet
      title="Rename project"
      label="Project name"
      rule={projectName}
      value={project.name}
      save={useRenameProject(project.id, onClose)}
      onClose={onClose}
    />
  );
}

function Contents({ project: { id: projectId, archived } }) {
  const navigation = useNavigation();
  const [, setAlertFilters] = useChoice('alertFilters');
  const [, setWorkFilters] = useChoice('workFilters');
  const [, setReleasesProject] = useChoice('releasesProject');
  function openTab(screen, choose, choice = { projectId }) {
    choose(choice);
    navigation.popTo('Tabs', { screen });
  }
  return (
    <RowGroup>
      <GroupRow
        icon="notifications-outline"
        label="Alerts"
        onPress={() => openTab('Alerts', setAlertFilters)}
      />
      <GroupRow
        icon="checkbox-outline"
        label="Bugs and tasks"
        onPress={() => openTab('Work', setWorkFilters)}
      />
      {archived && (
        <GroupRow
          icon="rocket-outline"
          label="Releases"
          onPress={() => openTab('Releases', setReleasesProject, projectId)}
        />
      )}
      {archived && (
        <GroupRow
          icon="speedometer-outline"
          label="Metrics"
          onPress={() => navigation.navigate('Metrics', { projectId })}
        />
      )}
      {!archived && (
        <GroupRow
          icon="git-network-outline"
          label="Connect a source"
          detail="Sentry SDKs, HTTP, Alertmanager and Grafana"
          onPress={() => navigation.navigate('Connect', { projectId })}
        />
      )}
      <GroupRow
        icon="pulse-outline"
        label="Monitors"
        onPress={() => navigation.navigate('Monitors', { projectId })}
      />
    </RowGroup>
  );
}

function Management({ project }) {
  const { navigate } = useNavigation();
  const projectId = project.id;
  const [isRenaming, setRenaming] = useState(false);
  const [isRotating, setRotating] = useState(false);
  const archive = useArchiveProject(project);
  const restore = useRestoreProject(project);
  return (
    <>
      <RowGroup title="Manage">
        {project.archived ? (
          <GroupRow icon="arrow-undo-outline" label="Restore project" onPress={restore.run} />
        ) : (
          [
            <GroupRow
              key="rename"
              icon="create-outline"
              label="Rename"
              onPress={() => setRenaming(true)}
            />,
            <GroupRow
              key="rotate"
              icon="key-outline"
              label="Rotate ingest key"
              detail="A key is shown only once"
              onPress={() => setRotating(true)}
            />,
            <GroupRow
              key="archive"
              icon="archive-outline"
              label="Archive project"
              onPress={archive.run}
            />,
          ]
        )}
        <GroupRow
          icon="trash-outline"
          label="Delete project"
          danger
          onPress={() => navigate('DeleteProject', { projectId })}
        />
      </RowGroup>
      {isRotating && (
        <RotateKeySheet
          projectId={projectId}
          onRotated={() => navigate('Connect', { projectId })}
          onClose={() => setRotating(false)}
        />
      )}
      {isRenaming && <RenameSheet project={project} onClose={() => setRenaming(false)} />}
    </>
  );
}

export function ProjectScreen({ route }) {
  const query = useProjectById(route.params.id);
  const isOwner = useCan('manageProjects');
  useFollowWorkspace(query.data?.workspaceId);
  return (
    <StackScreen title="Project">
      <Loaded query={query} what="This project">
        {(project) => (
          <>
            <Text variant="detailTitle" role="heading" aria-level={2}>
              {project.name}
            </Text>
            {project.archived && (
              <Notice tone="grey" icon="archive-outline">
                This project is archived. It is read-only, refuses events and sends no pushes.
              </Notice>
            )}
            <Contents project={project} />
            {isOwner && <Management project={project} />}
          </>
        )}
      </Loaded>
    </StackScreen>
  );
}
