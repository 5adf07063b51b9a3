import { StyleSheet, View } from 'react-native';
import { ListCard, SectionLabel } from '../../components/common/Card';
import { Pills } from '../../components/common/Chips';
import { IconButton } from '../../components/common/IconButton';
import { PagedList } from '../../components/common/PagedList';
import { TabScreen } from '../../components/common/Screen';
import { EmptyState } from '../../components/common/States';
import { ReleaseSummary } from '../../components/releases/ReleaseSummary';
import { RELEASE_STATE_LOOKS } from '../../config/workLooks';
import { useReleases } from '../../hooks/data/releases';
import { useProjects } from '../../hooks/data/workspaces';
import { useChoice } from '../../hooks/ui/useChoice';

export function ReleasesScreen({ navigation }) {
  const [chosenId, setChosenId] = useChoice('releasesProject');
  // An archived project is chosen from its own screen, and is listed only while it is shown.
  const projects =
    useProjects().data?.filter(({ id, archived }) => !archived || id === chosenId) ?? [];
  const { id: projectId, archived } = projects.find(({ id }) => id === chosenId) ?? {};
  const releases = useReleases(projectId);
  const add = () => navigation.navigate('ReleaseEdit', projectId && { projectId });
  const pills = [
    { value: undefined, label: 'All' },
    ...projects.map((project) => ({
      value: project.id,
      label: project.archived ? `${project.name} (archived)` : project.name,
    })),
  ];

  const rows = releases.data?.map((release, index, all) => {
    const startsProject = release.projectId !== all[index - 1]?.projectId;
    const heading = startsProject && projects.find(({ id }) => id === release.projectId)?.name;
    return { id: release.id, release, heading };
  });

  const renderRow = ({ id, release, heading }) => (
    <>
      {Boolean(heading) && (
        <View style={styles.heading}>
          <SectionLabel>{heading}</SectionLabel>
        </View>
      )}
      <ListCard
        tone={RELEASE_STATE_LOOKS[release.state].tone}
        testID="release-row"
        onPress={() => navigation.navigate('ReleaseDetail', { id })}
      >
        <ReleaseSummary release={release} />
      </ListCard>
    </>
  );

  return (
    <TabScreen
      title="Releases"
      actions={!archived && <IconButton icon="add" label="New release" onPress={add} />}
      still
    >
      {(projects.length > 1 || archived) && (
        <Pills label="Project" options={pills} value={projectId} onChange={setChosenId} />
      )}
      <PagedList
        list={{ ...releases, data: rows }}
        renderRecord={renderRow}
        empty={
          <EmptyState
            icon="rocket-outline"
            title="No releases"
            message={
              archived
                ? 'This project had none when it was archived.'
                : 'Plan a version, then put bugs and tasks in it to see its progress.'
            }
            action={archived ? undefined : { label: 'Plan a release', onPress: add }}
          />
        }
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: 14, paddingBottom: 10 } });
