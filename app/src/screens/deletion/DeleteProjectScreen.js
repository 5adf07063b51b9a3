import { StackScreen } from '../../components/common/Screen';
import { NotLoaded } from '../../components/common/States';
import { Text } from '../../components/common/Text';
import { Consequences } from '../../components/deletion/Consequences';
import { DeleteByName } from '../../components/deletion/DeleteByName';
import { OwnersOnly } from '../../components/deletion/OwnersOnly';
import { useCan, useProjects } from '../../hooks/data/workspaces';

const GOES = [
  'Its alerts, events, items, comments, releases and metrics',
  'Its ingest key and monitors, at once',
];
const STAYS = ['Other projects, and reports that were saved for all projects'];

export function DeleteProjectScreen({ navigation, route }) {
  const projects = useProjects();
  const project = projects.data?.find(({ id }) => id === route.params.projectId);
  const mayDelete = useCan('manageProjects');
  const refusal = projects.data ? (
    <OwnersOnly />
  ) : (
    <NotLoaded query={projects} what="This project" />
  );
  return (
    <StackScreen title="Delete project">
      {project && mayDelete ? (
        <>
          <Text color="secondary">To keep {project.name} readable, archive it instead.</Text>
          <Consequences goes={GOES} stays={STAYS} />
          <DeleteByName
            kind="project"
            record={project}
            onDone={() => navigation.popTo('Projects')}
          />
        </>
      ) : (
        refusal
      )}
    </StackScreen>
  );
}
