import { useNavigation } from '@react-navigation/native';
import { cut, oneLine } from '../../../../rules/text';
import { useAlertEvents } from '../../hooks/data/alertDetails';
import { describeEventTime } from '../../utils/alertFacts';
import { GroupRow, RowGroup } from '../common/RowGroup';
import { SectionNotLoaded } from '../common/SectionNotLoaded';
import { NoRawEvents } from './NoRawEvents';

const EXCERPT_LENGTH = 80;

export function RecentEvents({ alert }) {
  const navigation = useNavigation();
  const events = useAlertEvents(alert.id);
  if (!events.data) return <SectionNotLoaded query={events} />;
  if (events.data.length === 0) return <NoRawEvents alert={alert} />;
  return (
    <RowGroup title={`Latest ${events.data.length} of ${alert.eventCount.toLocaleString('en')}`}>
      {events.data.map(({ id, receivedAt, release, message, title }) => (
        <GroupRow
          key={id}
          testID="event-row"
          label={describeEventTime({ receivedAt, release })}
          detail={cut(oneLine(message || title), EXCERPT_LENGTH)}
          onPress={() => navigation.navigate('AlertEvent', { id: alert.id, eventId: id })}
        />
      ))}
    </RowGroup>
  );
}
