import { useState } from 'react';
import { useProjectKey } from '../../hooks/data/connect';
import { useCan } from '../../hooks/data/workspaces';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { FreshKey } from './FreshKey';
import { OldKeyNotice } from './OldKey';
import { RotateKeySheet } from './RotateKeySheet';

export function KeyCard({ project, oldKeyUsedAt }) {
  const { key, isReplaced } = useProjectKey(project.id);
  const canRotate = useCan('manageProjects');
  const [isRotating, setRotating] = useState(false);
  return (
    <Card title="Key">
      {key ? (
        <FreshKey {...key} />
      ) : (
        <Text color="secondary">
          {isReplaced
            ? 'The key that was shown here has since been rotated, so the snippets hold a placeholder.'
            : 'The key was shown once, so the snippets hold a placeholder.'}{' '}
          {canRotate
            ? 'If the current one is lost, rotate it to get a new one.'
            : 'Ask the owner for it.'}
        </Text>
      )}
      <OldKeyNotice project={project} usedAt={oldKeyUsedAt} />
      {canRotate && (
        <Button
          kind="secondary"
          small
          label="Rotate ingest key"
          icon="refresh"
          onPress={() => setRotating(true)}
        />
      )}
      {isRotating && <RotateKeySheet projectId={project.id} onClose={() => setRotating(false)} />}
    </Card>
  );
}
