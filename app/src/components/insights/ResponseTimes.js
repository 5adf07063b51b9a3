import { formatDuration } from '../../utils/format';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';

const LABELS = { acknowledgeMs: 'Median time to acknowledge', resolveMs: 'Median time to resolve' };

/** Nothing until an alert has been answered, or in a report made before these were measured. */
export function ResponseTimes({ times = {} }) {
  if (!Object.values(times).some(Number.isFinite)) return null;
  return (
    <Card title="Alert response" testID="response-times">
      <Row gap={12}>
        {Object.entries(LABELS).map(([name, label]) => (
          <Column key={name} grow>
            <Text variant="kpi">{times[name] === null ? '–' : formatDuration(times[name])}</Text>
            <Text variant="meta" color="secondary">
              {label}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
