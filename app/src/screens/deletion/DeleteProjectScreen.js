import { StackScreen } from '../../components/common/Screen';
import { Consequences } from '../../components/deletion/Consequences';
import { DeleteByName } from '../../components/deletion/DeleteByName';
import { OwnersOnly } from '../../components/deletion/OwnersOnly';
import { useCan, useProject } from '../../hooks/workspaces';

const GOES = [
  'Its alerts, events, items, comments, releases and metrics',
  'Its ingest key and monitors, at once',
];
const STAYS = [
  'Other projects, and reports that were saved for all projects',
  'To keep its data readable, archive it instead',
];

export function DeleteProjectScreen({ navigation, route }) {
  const project = useProject(route.params.projectId);
  const mayDelete = useCan('manageProjects');
  return (
    <StackScreen title="Delete project">
      {project && mayDelete ? (
        <>
          <Consequences goes={GOES} stays={STAYS} />
          <DeleteByName
            kind="project"
            record={project}
            onDone={() => navigation.popTo('Projects')}
          />
        </>
      ) : (
        <OwnersOnly />
      )}
    </StackScreen>
  );
}
