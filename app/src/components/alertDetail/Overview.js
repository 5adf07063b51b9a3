import { useState } from 'react';
import { useAlertEvents } from '../../hooks/alertDetails';
import { SPACE } from '../../theme/tokens';
import { Column } from '../common/Layout';
import { EventContext, SourceLinks } from '../events/EventContext';
import { StackCard } from '../events/StackCard';
import { SectionNotLoaded } from '../work/SectionNotLoaded';
import { CountChart } from './CountChart';
import { NoRawEvents } from './NoRawEvents';
import { TagShares } from './TagShares';

/** The latest event around the alert's figures. It stops following once someone is reading it. */
export function Overview({ alert }) {
  const latest = useAlertEvents(alert.id, 1);
  const [held, setHeld] = useState();
  const event = held ?? latest.data?.[0];
  const hold = () => setHeld(event);
  return (
    <Column gap={SPACE.cards} onTouchStart={hold} onPointerDown={hold}>
      {!latest.data && <SectionNotLoaded query={latest} />}
      {latest.data && !event && <NoRawEvents alert={alert} />}
      {event && <SourceLinks links={event.links} />}
      {event && <StackCard event={event} known={alert.message} />}
      <CountChart alert={alert} />
      <TagShares alert={alert} />
      {event && <EventContext event={event} />}
    </Column>
  );
}
