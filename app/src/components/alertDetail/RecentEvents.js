import { useNavigation } from '@react-navigation/native';
import { cut, oneLine } from '../../../../rules/text';
import { useAlertEvents } from '../../hooks/data/alertEvents';
import { describeEventTime } from '../../utils/alertFacts';
import { Button } from '../common/Button';
import { GroupRow, RowGroup } from '../common/RowGroup';
import { SectionNotLoaded } from '../common/SectionNotLoaded';
import { NoRawEvents } from './NoRawEvents';

const EXCERPT_LENGTH = 80;

/** What tells an event from the next: whom it hit and where, and its message if that is its own. */
function describe({ customer, tags = {}, message, title }, alert) {
  const setting = [customer, tags.browser ?? tags.os, tags.region].filter(Boolean).join(' · ');
  const words = message || title;
  return [(words !== alert.message || !setting) && words, setting]
    .filter(Boolean)
    .map((line) => cut(oneLine(line), EXCERPT_LENGTH))
    .join('\n');
}

export function RecentEvents({ alert }) {
  const navigation = useNavigation();
  const { data: events, older, showLatest, ...query } = useAlertEvents(alert.id);
  if (!events) return <SectionNotLoaded query={query} />;
  if (events.length === 0) return <NoRawEvents alert={alert} />;
  const share = `${events.length} of ${alert.eventCount.toLocaleString('en')}`;
  return (
    <>
      <RowGroup
        title={showLatest ? share : `Latest ${share}`}
        action={
          showLatest && <Button small kind="plain" label="Show latest" onPress={showLatest} />
        }
      >
        {events.map((event) => (
          <GroupRow
            key={event.id}
            testID="event-row"
            label={describeEventTime(event)}
            detail={describe(event, alert)}
            onPress={() => navigation.navigate('AlertEvent', { id: alert.id, eventId: event.id })}
          />
        ))}
      </RowGroup>
      {older && (
        <Button kind="secondary" label="Show older events" busy={older.busy} onPress={older.run} />
      )}
    </>
  );
}
