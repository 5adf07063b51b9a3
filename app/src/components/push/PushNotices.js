import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useCoverage, useDestinations, usePermission } from '../../hooks/data/push';
import { useCan } from '../../hooks/data/workspaces';
import { useChoice } from '../../hooks/ui/useChoice';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconSquare } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';

const NAMED_PROJECTS = 3;

function describeGap(coverage) {
  const names = coverage.filter(({ reach }) => reach === 'never').map(({ name }) => name);
  if (names.length === 0) return null;
  if (names.length === coverage.length) return 'A critical alert could reach nobody.';
  const more = names.length > NAMED_PROJECTS ? ` and ${names.length - NAMED_PROJECTS} more` : '';
  return `A critical alert in ${names.slice(0, NAMED_PROJECTS).join(', ')}${more} could reach nobody.`;
}

function Prompt({ title, message, action, onDecline }) {
  return (
    <Card style={styles.prompt}>
      <Row gap={12}>
        <IconSquare name="notifications" tone="blue" />
        <Column grow>
          <Text variant="rowTitle">{title}</Text>
          <Text variant="small" color="secondary">
            {message}
          </Text>
        </Column>
      </Row>
      <Row wrap>
        <Button small {...action} />
        <Button small kind="plain" label="Not now" onPress={onDecline} />
      </Row>
    </Card>
  );
}

/** Names a parked channel, or asks for permission, or warns the owner that a page could reach nobody. */
export function PushNotices({ mentionsChannels }) {
  const navigation = useNavigation();
  const { permission, allow } = usePermission();
  const [declinedPermission, setDeclinedPermission] = useChoice('declinedPushPermission', false);
  const [declinedChannel, setDeclinedChannel] = useChoice('declinedPushChannel', false);
  const isOwner = useCan('manageWorkspace');
  const { data } = useCoverage(isOwner);
  const coverage = (isOwner && mentionsChannels && data) || [];
  const gap = describeGap(coverage);
  const isParked = useDestinations().data?.some(({ status }) => status === 'parked');

  // The parked channel may have been the only way to tell its member so.
  if (isParked) {
    const action = { label: 'Mend it', onPress: () => navigation.navigate('Notifications') };
    return (
      <Notice tone="rose" icon="warning" action={action}>
        One of your channels refuses Watchpost’s access, and gets no alerts.
      </Notice>
    );
  }
  if (permission === 'undetermined' && !declinedPermission) {
    return (
      <Prompt
        title="Know when production breaks"
        message={gap ?? 'Get a notification on this device for new errors.'}
        action={{ label: 'Allow notifications', onPress: allow }}
        onDecline={() => setDeclinedPermission(true)}
      />
    );
  }
  if (gap) {
    const action = { label: 'Set up a push', onPress: () => navigation.navigate('Notifications') };
    return (
      <Notice icon="warning" action={action}>
        {gap}
      </Notice>
    );
  }
  if (declinedChannel || !coverage.some(({ reach }) => reach === 'whileOpen')) return null;
  return (
    <Prompt
      title="Get paged on a locked phone"
      message="While Watchpost is closed, a critical alert could reach nobody in time."
      action={{ label: 'Add a channel', onPress: () => navigation.navigate('AddChannel') }}
      onDecline={() => setDeclinedChannel(true)}
    />
  );
}

const styles = StyleSheet.create({ prompt: { padding: 16, gap: 12 } });
