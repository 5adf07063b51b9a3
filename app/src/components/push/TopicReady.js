import { Linking } from 'react-native';
import { useDestinations, useSetUpTopic } from '../../hooks/data/push';
import { useNow } from '../../hooks/ui/useNow';
import { phoneSystem } from '../../services/platform/phoneSystem';
import { showToast } from '../../services/ui/toast';
import { Button } from '../common/Button';
import { CopyBlock } from '../common/CopyBlock';
import { Labelled } from '../common/Fields';
import { Notice } from '../common/Notice';
import { QrCode } from '../common/QrCode';
import { StackScreen } from '../common/Screen';
import { Text } from '../common/Text';
import { describeStatus, lookOf } from './destinationStatus';

/** Only ntfy's Android app takes such a link, and subscribes to its topic. */
function subscribeLink(address) {
  const [scheme, rest] = address.split('://');
  return `ntfy://${rest}?display=Watchpost${scheme === 'http' ? '&secure=false' : ''}`;
}

export const openInNtfy = ({ name }) =>
  Linking.openURL(subscribeLink(name), '_self').catch(() =>
    showToast('Install the ntfy app, then open the topic again'),
  );

const STEPS = {
  android:
    'Subscribe in the ntfy app, and let it run in the background. Then lock the phone and send another test.',
  ios: 'In the ntfy app, subscribe to the topic at the end of this address, on that server. A locked iPhone hears late, unless that server relays through Apple.',
  computer:
    'Scan this with an Android phone that has the ntfy app. On an iPhone, subscribe to the address below in that app.',
};

/** A topic on the team's ntfy server, with the way to subscribe to it and how its test went. */
export function TopicReady({ channel, onDone }) {
  const current = useDestinations().data?.find(({ id }) => id === channel.id) ?? channel;
  const now = useNow();
  const test = useSetUpTopic(() => showToast('Test sent'));
  const hasArrived = current.status === 'ready' && current.lastSuccessAt;
  return (
    <StackScreen title="Your ntfy topic" footer={<Button label="Done" onPress={onDone} />}>
      <Notice {...lookOf(current)}>
        {hasArrived ? 'The ntfy server took the test.' : describeStatus(current, now)}
      </Notice>
      <Text color="secondary">{STEPS[phoneSystem ?? 'computer']}</Text>
      {phoneSystem === 'android' && (
        <Button
          kind="secondary"
          icon="open-outline"
          label="Open in ntfy"
          onPress={() => openInNtfy(channel)}
        />
      )}
      {!phoneSystem && <QrCode value={subscribeLink(channel.name)} label="Topic as a QR code" />}
      <Labelled
        label="Topic address"
        hint="Whoever has it can read your alerts and press their buttons."
      >
        <CopyBlock what="topic address" text={channel.name} />
      </Labelled>
      <Button
        kind="secondary"
        icon="paper-plane-outline"
        label="Send another test"
        busy={test.busy}
        onPress={test.run}
      />
    </StackScreen>
  );
}
