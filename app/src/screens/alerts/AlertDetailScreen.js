import { Card } from '../../components/common/Card';
import { FactRow } from '../../components/common/Facts';
import { Row } from '../../components/common/Layout';
import { StackScreen } from '../../components/common/Screen';
import { Loaded } from '../../components/common/States';
import { Tag } from '../../components/common/Tag';
import { Text } from '../../components/common/Text';
import { ALERT_STATUS_LOOKS, SEVERITY_LOOKS } from '../../config/alertLooks';
import { useAlert } from '../../hooks/alerts';
import { formatMoment } from '../../utils/format';

export function AlertDetailScreen({ route }) {
  return (
    <StackScreen title="Alert">
      <Loaded query={useAlert(route.params.id)} what="This alert">
        {(alert) => (
          <Card>
            <Text variant="detailTitle">{alert.title}</Text>
            <Row wrap>
              <Tag {...SEVERITY_LOOKS[alert.severity]} />
              <Tag {...ALERT_STATUS_LOOKS[alert.status]} />
            </Row>
            <FactRow icon="server-outline" label="Environment" value={alert.environment} />
            <FactRow icon="flag-outline" label="First seen" value={formatMoment(alert.firstSeen)} />
            <FactRow icon="time-outline" label="Last seen" value={formatMoment(alert.lastSeen)} />
          </Card>
        )}
      </Loaded>
    </StackScreen>
  );
}
