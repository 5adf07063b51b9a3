import { useNavigation } from '@react-navigation/native';
import { useOnCall, whoIsOnCall } from '../../hooks/data/onCall';
import { useIsSolo, useMemberName, useProfile } from '../../hooks/data/workspaces';
import { formatUntil } from '../../utils/shiftWords';
import { Avatar } from '../common/Avatar';
import { Column } from '../common/Layout';
import { Notice } from '../common/Notice';
import { GroupRow, RowGroup } from '../common/RowGroup';

const WARNINGS = {
  never: {
    tone: 'rose',
    words: (who) => `Nothing can reach ${who}, so pages go to the next person.`,
  },
  untried: {
    tone: 'amber',
    words: (who) => `No push has reached ${who} by a channel yet. A test would show if one can.`,
  },
  whileOpen: { tone: 'amber', words: (who) => `Pages reach ${who} only while Watchpost is open.` },
};

/** Who is on call and until when, with a warning if they are hard to reach. */
export function OnCallNow({ reach, now, onPress, ...onCall }) {
  const navigation = useNavigation();
  const { userId, until } = whoIsOnCall(onCall, now) ?? {};
  const name = useMemberName()(userId);
  const isOwn = userId === useProfile()?.id;
  if (!userId) return null;
  const warning = WARNINGS[reach[userId]];
  // Nothing reaches someone whose channel is parked or whose projects are off, either.
  const [label, screen] =
    reach[userId] === 'whileOpen'
      ? ['Add a channel', 'AddChannel']
      : ['Check notifications', 'Notifications'];
  const mend = { label, onPress: () => navigation.navigate(screen) };
  return (
    <Column gap={10} testID="on-call-now">
      <RowGroup>
        <GroupRow
          leading={<Avatar name={name} />}
          label={isOwn ? 'You are on call' : `${name} is on call`}
          detail={formatUntil(until)}
          onPress={onPress}
        />
      </RowGroup>
      {warning && (
        <Notice tone={warning.tone} icon="warning" action={isOwn ? mend : undefined}>
          {warning.words(isOwn ? 'you' : name)}
        </Notice>
      )}
    </Column>
  );
}

/** This member's reach, if they are on call and the card warns them of it. */
export function useOwnReachWarning() {
  const { data, now } = useOnCall();
  const ownId = useProfile()?.id;
  const isOnCall = !useIsSolo() && data?.rota && whoIsOnCall(data, now)?.userId === ownId;
  return isOnCall && WARNINGS[data.reach[ownId]] ? data.reach[ownId] : undefined;
}

/** For the Dashboard. Nothing for a team with no rota. */
export function OnCallCard() {
  const navigation = useNavigation();
  const { data, now } = useOnCall();
  if (useIsSolo() || !data?.rota) return null;
  return <OnCallNow {...data} now={now} onPress={() => navigation.navigate('OnCall')} />;
}
