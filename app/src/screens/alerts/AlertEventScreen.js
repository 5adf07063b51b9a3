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
import { useAlertEvent } from '../../hooks/data/alertEvents';
import { useKeys } from '../../hooks/ui/useKeys';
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

function EventPage({ event, newer, older, onShow }) {
  useKeys({ k: () => newer && onShow(newer), j: () => older && onShow(older) });
  const step = (label, other) => (
    <Button
      kind="secondary"
      label={label}
      disabled={!other}
      onPress={() => onShow(other)}
      style={styles.step}
    />
  );
  const copy = () => copyText(JSON.stringify(event, null, 2), 'Event');
  return (
    <StackScreen
      title="Event"
      actions={<IconButton icon="copy-outline" label="Copy as JSON" onPress={copy} />}
      footer={
        <Row>
          {step('Newer', newer)}
          {step('Older', older)}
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
  const query = useAlertEvent(id, eventId);
  if (query.data) {
    const show = (other) => navigation.setParams({ eventId: other.id });
    return <EventPage event={query.data} newer={query.newer} older={query.older} onShow={show} />;
  }
  return (
    <StackScreen title="Event">
      {query.isGone ? (
        <EmptyState
          icon="file-tray-outline"
          title="No longer kept"
          message="The server keeps only an alert’s latest raw events."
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
