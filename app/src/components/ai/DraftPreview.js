import { StyleSheet } from 'react-native';
import { metricLabel } from '../../../../rules/metrics';
import { plural } from '../../../../rules/text';
import { SEVERITY_LOOKS } from '../../config/alertLooks';
import { PRIORITY_LOOKS } from '../../config/workLooks';
import { formatMeasure } from '../../utils/format';
import { Card } from '../common/Card';
import { Row } from '../common/Layout';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';

const SUMMARIES = {
  item: ({ title, description, priority, labels }) => ({
    title,
    body: description,
    tags: [PRIORITY_LOOKS[priority], ...labels.map((label) => ({ label }))],
  }),
  alert: ({ title, message, severity }) => ({
    title,
    body: message,
    tags: [SEVERITY_LOOKS[severity]],
  }),
  metric: (point) => ({
    title: metricLabel(point),
    body: formatMeasure(point.value, point.unit),
    tags: [{ label: point.daysAgo === 0 ? 'Today' : `${plural(point.daysAgo, 'day')} ago` }],
  }),
};

export function DraftPreview({ kind, draft }) {
  const { title, body, tags } = SUMMARIES[kind](draft);
  return (
    <Card title="AI draft" aria-live="polite" style={styles.card}>
      <Text variant="rowTitle">{title}</Text>
      <Text variant="small">{body}</Text>
      <Row wrap gap={6}>
        {tags.map((tag, position) => (
          <Tag key={position} {...tag} />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 14, gap: 8 } });
