import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { plural } from '../../../../rules/text';
import { withLabels } from '../../hooks/data/memberLabels';
import { useTransferOwnership } from '../../hooks/data/members';
import { useRead } from '../../hooks/data/reads';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { OptionSheet } from '../common/Sheet';
import { Text } from '../common/Text';

/** A team's workspace that must change hands, or go, before its owner's account can. */
export function OwnedWorkspace({ workspace }) {
  const navigation = useNavigation();
  const [isChoosing, setChoosing] = useState(false);
  const members =
    useRead(`/workspaces/${workspace.id}/members`, { watches: ['member'] }).data?.data ?? [];
  const heirs = withLabels(members).filter(({ role }) => role !== 'owner');
  const transfer = useTransferOwnership();
  return (
    <Card>
      <Column gap={2}>
        <Text variant="heading">{workspace.name}</Text>
        <Text variant="small" color="secondary">
          You own it, and it has {plural(workspace.memberCount - 1, 'other member')}.
        </Text>
      </Column>
      <Row wrap>
        <Button
          label="Transfer"
          kind="secondary"
          small
          busy={transfer.busy}
          onPress={() => setChoosing(true)}
          style={styles.action}
        />
        <Button
          label="Delete"
          kind="secondary"
          small
          onPress={() => navigation.navigate('DeleteWorkspace', { id: workspace.id })}
          style={styles.action}
        />
      </Row>
      {isChoosing && (
        <OptionSheet
          title="Choose the new owner"
          options={heirs.map(({ userId, displayName, label }) => ({
            value: userId,
            label,
            leading: <Avatar name={displayName} />,
          }))}
          onChoose={(id) =>
            transfer.run({ workspace, member: heirs.find(({ userId }) => userId === id) })
          }
          onClose={() => setChoosing(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
