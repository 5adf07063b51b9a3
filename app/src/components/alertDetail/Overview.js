import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useLatestEvent } from '../../hooks/data/alertDetails';
import { SPACE } from '../../theme/tokens';
import { Card } from '../common/Card';
import { Column } from '../common/Layout';
import { GroupRow, RowGroup } from '../common/RowGroup';
import { SectionNotLoaded } from '../common/SectionNotLoaded';
import { EventContext, SourceLinks } from '../events/EventContext';
import { FoldedText } from '../events/FoldedText';
import { StackCard } from '../events/StackCard';
import { CountChart } from './CountChart';
import { Grouping } from './Grouping';
import { NoRawEvents } from './NoRawEvents';
import { ShownEvent } from './ShownEvent';
import { TagShares } from './TagShares';

/** The alert keeps the message of its first event, and a later one may say something else. */
function EventMessage({ event, alert }) {
  if (['', alert.message].includes(event.message)) return null;
  return (
    <Card title="Its message">
      <FoldedText text={event.message} />
    </Card>
  );
}

function MonitorLink({ alert: { source, fingerprint } }) {
  const navigation = useNavigation();
  if (source !== 'monitor') return null;
  const open = () =>
    navigation.navigate('MonitorDetail', { id: fingerprint.replace('monitor:', '') });
  return (
    <RowGroup>
      <GroupRow icon="pulse" label="Open the monitor" onPress={open} />
    </RowGroup>
  );
}

/** What an alert's events show together, which a wide screen keeps beside any one of them. */
export const Patterns = ({ alert }) => (
  <>
    <CountChart alert={alert} />
    <TagShares alert={alert} />
  </>
);

/** The latest event around the alert's `patterns`. Once someone is reading it, a newer one is only offered. */
export function Overview({ alert, patterns }) {
  const latest = useLatestEvent(alert.id);
  const [held, setHeld] = useState();
  const newest = latest.data?.[0];
  const event = held ?? newest;
  const hold = () => setHeld(event);
  return (
    <Column gap={SPACE.cards} onTouchStart={hold} onPointerDown={hold}>
      {!latest.data && <SectionNotLoaded query={latest} />}
      {latest.data && !event && <NoRawEvents alert={alert} />}
      {event && (
        <ShownEvent
          event={event}
          newer={newest && newest.id !== event.id}
          onShowNewer={() => setHeld(newest)}
        />
      )}
      {event && <EventMessage event={event} alert={alert} />}
      <MonitorLink alert={alert} />
      {event && <SourceLinks links={event.links} />}
      {event && <StackCard event={event} known={event.message} />}
      {patterns}
      <Grouping alert={alert} />
      {event && <EventContext event={event} />}
    </Column>
  );
}
