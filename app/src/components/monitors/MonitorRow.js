import { MONITOR_KIND_LOOKS, MONITOR_STATUS_LOOKS } from '../../config/monitorLooks';
import { useNow } from '../../hooks/ui/useNow';
import { describeSchedule, describeStatus, formatUptime } from '../../utils/monitorWords';
import { ListCard } from '../common/Card';
import { Meta } from '../common/Facts';
import { Column, Row } from '../common/Layout';
import { NotSentTag, Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { UptimeStrip } from './UptimeStrip';

export function MonitorRow({ monitor, status, onPress }) {
  const now = useNow();
  const look = MONITOR_STATUS_LOOKS[status];
  return (
    <ListCard tone={look.tone} testID="monitor-row" onPress={onPress}>
      <Row>
        <Column grow>
          <Text variant="rowTitle" numberOfLines={2}>
            {monitor.name}
          </Text>
        </Column>
        <Tag {...look} />
      </Row>
      <Row wrap>
        <Meta icon={MONITOR_KIND_LOOKS[monitor.kind].icon}>
          {monitor.url?.replace(/^https?:\/\//, '') ?? describeSchedule(monitor)}
        </Meta>
        {monitor.environment !== 'production' && <Tag label={monitor.environment} />}
        <NotSentTag record={monitor} />
      </Row>
      <UptimeStrip uptime={monitor.uptime} period="24 hours" />
      <Row>
        <Column grow>
          <Text variant="meta" color="secondary">
            {describeStatus(status, monitor, now)}
          </Text>
        </Column>
        {monitor.uptime.overall !== null && (
          <Text variant="meta" color="secondary">
            {formatUptime(monitor.uptime.overall)} in 24 h
          </Text>
        )}
      </Row>
    </ListCard>
  );
}
