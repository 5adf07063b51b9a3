import { StyleSheet } from 'react-native';
import { metricLabel } from '../../../../rules/metrics';
import { useProject } from '../../hooks/data/workspaces';
import { formatDay, formatMeasure } from '../../utils/format';
import { ListCard } from '../common/Card';
import { Meta } from '../common/Facts';
import { Column, Row } from '../common/Layout';
import { NotSentTag, Tag } from '../common/Tag';
import { Text } from '../common/Text';

export function MetricRow({ point, onPress }) {
  const project = useProject(point.projectId);
  const isManual = point.source === 'manual';
  return (
    <ListCard
      testID="metric-row"
      tone={isManual ? 'blue' : 'grey'}
      {...(onPress ? { onPress } : { role: 'group', disabled: true })}
    >
      <Row>
        <Column grow>
          <Text variant="rowTitle" numberOfLines={2}>
            {metricLabel(point)}
          </Text>
        </Column>
        <Text variant="heading" style={styles.value}>
          {formatMeasure(point.value, point.unit)}
        </Text>
      </Row>
      <Row wrap gap={10}>
        <Meta icon="calendar-outline">{formatDay(point.day)}</Meta>
        <Meta icon="cube-outline">{project?.name}</Meta>
        {!isManual && <Tag label="Automatic" />}
        <NotSentTag record={point} />
      </Row>
    </ListCard>
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '55%', textAlign: 'right' } });
