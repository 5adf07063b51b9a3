import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { DESTINATION_LOOKS, PAGE_STATE_LOOKS } from '../../config/pushLooks';
import { useDeliveryLog } from '../../hooks/data/push';
import { useProfile, useSignature } from '../../hooks/data/workspaces';
import { formatMoment } from '../../utils/format';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { SectionNotLoaded } from '../common/SectionNotLoaded';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { EscalationSteps } from '../onCall/EscalationSteps';
import { describeCause, describeDelivery, describeEntry } from './describeDelivery';

const SHOWN_AT_FIRST = 5;

function Delivery({ delivery }) {
  const tone = delivery.error && delivery.kind !== 'device' ? 'rose' : undefined;
  return (
    <Row gap={6} style={styles.delivery}>
      <Icon
        name={DESTINATION_LOOKS[delivery.kind]?.icon ?? 'trash-outline'}
        size={15}
        tone={tone}
      />
      <Text variant="meta" color="secondary" tone={tone} style={styles.fill}>
        {describeDelivery(delivery)}
      </Text>
    </Row>
  );
}

const Deliveries = ({ deliveries }) =>
  deliveries.map((delivery) => <Delivery key={delivery.id} delivery={delivery} />);

function Entry({ entry, isOwn }) {
  const signature = useSignature()(entry.userId, entry.displayName);
  const { earlier = [] } = entry;
  return (
    <Column gap={4} role="listitem">
      <Row spread>
        <Text variant="strong" numberOfLines={1} style={styles.fill}>
          {isOwn ? `${entry.displayName} (you)` : signature}
        </Text>
        <Tag {...PAGE_STATE_LOOKS[entry.state]} />
      </Row>
      <Text variant="small" color="secondary">
        {earlier.length > 0 && `${describeCause(entry)} · `}
        {describeEntry(entry)}
      </Text>
      <Deliveries deliveries={entry.deliveries} />
      {earlier.map((push) => (
        <Column key={push.deliveries[0].id} gap={4} style={styles.earlier}>
          <Text variant="small" color="secondary">
            Before that: {describeCause(push)} · {formatMoment(push.at)}
          </Text>
          <Deliveries deliveries={push.deliveries} />
        </Column>
      ))}
    </Column>
  );
}

function Entries({ entries }) {
  const ownId = useProfile()?.id;
  const [showsAll, setShowsAll] = useState(false);
  if (entries.length === 0) {
    return (
      <Text variant="small" color="secondary">
        No push is on record for this alert. The log is kept for 30 days.
      </Text>
    );
  }
  const ownFirst = [...entries].sort((a, b) => (b.userId === ownId) - (a.userId === ownId));
  const shown = showsAll ? ownFirst : ownFirst.slice(0, SHOWN_AT_FIRST);
  return (
    <>
      <Column gap={16} role="list">
        {shown.map((entry) => (
          <Entry key={entry.userId} entry={entry} isOwn={entry.userId === ownId} />
        ))}
      </Column>
      {shown.length < entries.length && (
        <Button
          small
          kind="secondary"
          label={`Show all ${entries.length} members`}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}

/** For each member, whether they were told of an alert, on which channel, and why not. */
export function DeliveryLog({ alertId }) {
  const log = useDeliveryLog(alertId);
  return (
    <Card title="Who was told" testID="delivery-log">
      <EscalationSteps alertId={alertId} />
      {log.data ? <Entries entries={log.data} /> : <SectionNotLoaded query={log} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  delivery: { alignItems: 'flex-start' },
  earlier: { marginTop: 6, paddingLeft: 12 },
});
