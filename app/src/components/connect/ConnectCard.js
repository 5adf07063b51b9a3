import { useNavigation } from '@react-navigation/native';
import { useFreshKey } from '../../hooks/data/connect';
import { forgetKey } from '../../services/session/shownOnceKeys';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { GroupRow, RowGroup } from '../common/RowGroup';
import { FreshKey } from './FreshKey';
import { CutOffNotice } from './OldKey';

/** Shows a project's key while it is in memory, and leads to Connect until an event has come. */
function NextStep({ project }) {
  const navigation = useNavigation();
  const key = useFreshKey(project.id);
  const title = `Connect ${project.name}`;
  const openConnect = () => navigation.navigate('Connect', { projectId: project.id });

  if (key) {
    return (
      <Card title={title}>
        <FreshKey {...key} />
        <Button label="Set up a source" icon="code-slash" onPress={openConnect} />
        {project.lastEventAt && (
          <Button
            kind="plain"
            small
            label="I have saved the key"
            onPress={() => forgetKey(project.id)}
          />
        )}
      </Card>
    );
  }
  if (project.lastEventAt) return null;
  return (
    <RowGroup>
      <GroupRow
        icon="code-slash"
        tone="blue"
        label={title}
        detail="Waiting for the first event"
        onPress={openConnect}
      />
    </RowGroup>
  );
}

export const ConnectCard = ({ project }) => (
  <>
    <CutOffNotice project={project} />
    <NextStep project={project} />
  </>
);
