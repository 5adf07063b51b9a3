import { useState } from 'react';
import { shiftsBetween } from '../../../../rules/onCall';
import { plural } from '../../../../rules/text';
import { DAY } from '../../../../rules/time';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { StackScreen } from '../../components/common/Screen';
import { EmptyState, NotLoaded } from '../../components/common/States';
import { Text } from '../../components/common/Text';
import { CalendarFeed } from '../../components/onCall/CalendarFeed';
import { OnCallNow } from '../../components/onCall/OnCallNow';
import { OverrideSheet } from '../../components/onCall/OverrideSheet';
import { ShiftList } from '../../components/onCall/ShiftList';
import { UnknownZone } from '../../components/onCall/UnknownZone';
import { useOnCall, useRemoveOverride, whoIsOnCall } from '../../hooks/data/onCall';
import { useCan, useIsSolo, useMemberName, useProfile } from '../../hooks/data/workspaces';
import { confirm } from '../../services/ui/confirm';

const TITLE = 'On call';
const WEEKS_SHOWN = 4;

function Overrides({ rota, now }) {
  const remove = useRemoveOverride();
  const nameOf = useMemberName();
  const overrides = rota.overrides.filter(({ to, isKept }) => to > now && !isKept);
  if (overrides.length === 0) return null;
  async function askToRemove({ id, userId }) {
    const message = `${nameOf(userId)} gives this stretch back to the rota.`;
    if (await confirm({ title: 'Remove this override?', message, action: 'Remove' }))
      remove.run(id);
  }
  const removeButton = (override) => (
    <IconButton
      icon="trash-outline"
      color="secondary"
      label={`Remove the override for ${nameOf(override.userId)}`}
      onPress={() => askToRemove(override)}
    />
  );
  return <ShiftList title="Overrides" shifts={overrides} now={now} trailingOf={removeButton} />;
}

function Rota({ onCall, now, actions }) {
  const { rota, isZoneKnown } = onCall;
  const [changing, setChanging] = useState(null);
  const { userId, until } = whoIsOnCall(onCall, now) ?? {};
  const isOwn = userId === useProfile()?.id;
  const span = Math.max(WEEKS_SHOWN * 7, 2 * rota.shiftDays) * DAY;
  const coming = isZoneKnown ? shiftsBetween(rota, now, now + span).slice(1) : [];
  const footer = (
    <Button
      kind={isOwn ? 'secondary' : 'primary'}
      label={isOwn ? 'Hand over' : 'Take over'}
      onPress={() => setChanging({ userId, from: now, to: until })}
    />
  );
  return (
    <StackScreen title={TITLE} actions={actions} footer={footer}>
      <OnCallNow {...onCall} now={now} />
      <Text variant="small" color="secondary">
        A critical or spiking alert that nobody answers in{' '}
        {plural(rota.escalateAfterMinutes, 'minute')} goes to the next person, and then to everyone.
      </Text>
      {!isZoneKnown && <UnknownZone zone={rota.timeZone} />}
      <Overrides rota={rota} now={now} />
      {coming.length > 0 && (
        <ShiftList
          title="Coming weeks"
          note="Times are this device’s. Tap a shift to give it to someone else."
          shifts={coming}
          now={now}
          onOpen={setChanging}
        />
      )}
      <CalendarFeed exists={onCall.hasCalendarFeed} />
      {changing && <OverrideSheet shift={changing} onClose={() => setChanging(null)} />}
    </StackScreen>
  );
}

export function OnCallScreen({ navigation }) {
  const onCall = useOnCall();
  const isOwner = useCan('manageMembers');
  const isSolo = useIsSolo();
  const edit = () => navigation.navigate('RotaEdit');
  if (onCall.data?.rota && !isSolo) {
    const actions = isOwner && (
      <IconButton icon="create-outline" label="Edit rota" onPress={edit} />
    );
    return <Rota onCall={onCall.data} now={onCall.now} actions={actions} />;
  }
  return (
    <StackScreen title={TITLE}>
      {onCall.data || isSolo ? (
        <EmptyState
          icon="calendar-outline"
          title={isSolo ? 'You get every page' : 'Everyone gets every page'}
          message={`With a rota, ${isOwner ? '' : 'which the owner sets up, '}a team takes turns: one person is paged, and the next only if they do not answer.`}
          action={isOwner && !isSolo && { label: 'Set up a rota', onPress: edit }}
        />
      ) : (
        <NotLoaded query={onCall} />
      )}
    </StackScreen>
  );
}
