import { useShownOnceKeys } from '../../services/shownOnceKeys';
import { Card } from '../common/Card';
import { CopyBlock } from '../common/CopyBlock';
import { Labelled } from '../common/Fields';
import { Text } from '../common/Text';

/** Shows a project's key while it is still in memory. */
export function ConnectCard({ project }) {
  const key = useShownOnceKeys((keys) => keys[project.id]);
  if (!key) return null;
  return (
    <Card title={`Connect ${project.name}`}>
      <Text color="secondary">
        Copy the key now. It is stored hashed, so it is shown only this once.
      </Text>
      <Labelled label="DSN, for any Sentry SDK">
        <CopyBlock what="DSN" text={key.dsn} />
      </Labelled>
      <Labelled label="Ingest key">
        <CopyBlock what="Ingest key" text={key.ingestKey} />
      </Labelled>
    </Card>
  );
}
