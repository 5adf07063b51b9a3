import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { IconButton } from '../../components/common/IconButton';
import { Row } from '../../components/common/Layout';
import { StackScreen } from '../../components/common/Screen';
import { EmptyState, NotLoaded } from '../../components/common/States';
import { EventContext, SourceLinks } from '../../components/events/EventContext';
import { FoldedText } from '../../components/events/FoldedText';
import { Pairs, pairsOf } from '../../components/events/Pairs';
import { StackCard } from '../../components/events/StackCard';
import { useAlertEvents } from '../../hooks/data/alertDetails';
import { copyText } from '../../services/platform/clipboard';
import { formatExactMoment } from '../../utils/alertFacts';

const factsOf = (event) =>
  pairsOf({
    Received: formatExactMoment(event.receivedAt),
    'Sender’s time': event.timestamp && formatExactMoment(event.timestamp),
    Severity: event.severity,
    Environment: event.environment,
    Release: event.release,
    'Event id': event.eventId,
  });

function EventPage({ events, index, onShow }) {
  const event = events[index];
  const step = (label, other) => (
    <Button
      kind="secondary"
      label={label}
      disabled={!other}
      onPress={() => onShow(other.id)}
      style={styles.step}
    />
  );
  const copy = () => copyText(JSON.stringify(event, null, 2), 'Event');
  return (
    <StackScreen
      title={`Event ${index + 1} of ${events.length}`}
      actions={<IconButton icon="copy-outline" label="Copy as JSON" onPress={copy} />}
      footer={
        <Row>
          {step('Newer', events[index - 1])}
          {step('Older', events[index + 1])}
        </Row>
      }
    >
      <Card>
        <FoldedText variant="heading" text={event.message || event.title} />
        <Pairs pairs={factsOf(event)} />
      </Card>
      <SourceLinks links={event.links} />
      <StackCard event={event} known={event.message} />
      <EventContext event={event} />
    </StackScreen>
  );
}

export function AlertEventScreen({ route, navigation }) {
  const { id, eventId } = route.params;
  const query = useAlertEvents(id);
  // Kept as it first came, or a storm would push the open event out of the latest 20.
  const [events, setEvents] = useState();
  if (!events && query.data) setEvents(query.data);

  const index = events?.findIndex((event) => event.id === eventId);
  if (index >= 0) {
    const show = (other) => navigation.setParams({ eventId: other });
    return <EventPage events={events} index={index} onShow={show} />;
  }
  return (
    <StackScreen title="Event">
      {events ? (
        <EmptyState
          icon="file-tray-outline"
          title="No longer among the latest"
          message="An alert shows its latest 20 events."
          action={{
            label: 'Open the alert',
            onPress: () => navigation.replace('AlertDetail', { id }),
          }}
        />
      ) : (
        <NotLoaded query={query} what="This alert" />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({ step: { flex: 1 } });
