import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useCoverage, usePermission } from '../../hooks/push';
import { useChoice } from '../../hooks/useChoice';
import { useCan } from '../../hooks/workspaces';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconSquare } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';

const NAMED_PROJECTS = 3;

function describeGap(coverage = []) {
  const names = coverage.filter(({ reach }) => reach === 'never').map(({ name }) => name);
  if (names.length === 0) return null;
  if (names.length === coverage.length) return 'A critical alert could reach nobody.';
  const more = names.length > NAMED_PROJECTS ? ` and ${names.length - NAMED_PROJECTS} more` : '';
  return `A critical alert in ${names.slice(0, NAMED_PROJECTS).join(', ')}${more} could reach nobody.`;
}

function PermissionPrompt({ gap, onAllow, onDecline }) {
  return (
    <Card style={styles.prompt}>
      <Row gap={12}>
        <IconSquare name="notifications" tone="blue" />
        <Column grow>
          <Text variant="rowTitle">Know when production breaks</Text>
          <Text variant="small" color="secondary">
            {gap ?? 'Get a notification on this device for new errors.'}
          </Text>
        </Column>
      </Row>
      <Row wrap>
        <Button small label="Allow notifications" onPress={onAllow} />
        <Button small kind="plain" label="Not now" onPress={onDecline} />
      </Row>
    </Card>
  );
}

/** Asks for permission with its reason, or else warns the owner that a page could reach nobody. */
export function PushNotices() {
  const navigation = useNavigation();
  const { permission, allow } = usePermission();
  const [hasDeclined, setDeclined] = useChoice('declinedPushPrompt', false);
  const isOwner = useCan('manageWorkspace');
  const { data: coverage } = useCoverage(isOwner);
  const gap = isOwner ? describeGap(coverage) : null;

  if (permission === 'undetermined' && !hasDeclined) {
    return <PermissionPrompt gap={gap} onAllow={allow} onDecline={() => setDeclined(true)} />;
  }
  if (!gap) return null;
  const action = { label: 'Set up a push', onPress: () => navigation.navigate('Notifications') };
  return (
    <Notice icon="warning" action={action}>
      {gap}
    </Notice>
  );
}

const styles = StyleSheet.create({ prompt: { padding: 16, gap: 12 } });
