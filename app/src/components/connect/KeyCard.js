import { useFreshKey } from '../../hooks/data/connect';
import { useRotateKey } from '../../hooks/data/projects';
import { useCan } from '../../hooks/data/workspaces';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { FreshKey } from './FreshKey';

export function KeyCard({ projectId }) {
  const key = useFreshKey(projectId);
  const canRotate = useCan('manageProjects');
  const rotate = useRotateKey(projectId);
  return (
    <Card title="Key">
      {key ? (
        <FreshKey {...key} />
      ) : (
        <Text color="secondary">
          The key was shown once, so the snippets hold a placeholder.{' '}
          {canRotate ? 'If it is lost, rotate it to get a new one.' : 'Ask the owner for it.'}
        </Text>
      )}
      {canRotate && (
        <Button
          kind="secondary"
          small
          label="Rotate ingest key"
          icon="refresh"
          busy={rotate.busy}
          onPress={rotate.run}
        />
      )}
    </Card>
  );
}
