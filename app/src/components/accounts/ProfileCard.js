import { useState } from 'react';
import { displayName } from '../../../../rules/accounts';
import { useRename } from '../../hooks/data/profile';
import { useProfile } from '../../hooks/data/workspaces';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { FieldSheet } from './FieldSheet';

function RenameSheet({ name, onClose }) {
  return (
    <FieldSheet
      title="Change your name"
      label="Your name"
      autoComplete="name"
      rule={displayName}
      value={name}
      save={useRename(onClose)}
      onClose={onClose}
    />
  );
}

export function ProfileCard() {
  const profile = useProfile();
  const [isEditing, setEditing] = useState(false);
  return (
    <Card style={{ padding: 16, paddingRight: 8 }}>
      <Row gap={14}>
        <Avatar name={profile.displayName} size={56} />
        <Column grow>
          <Text variant="heading" numberOfLines={2}>
            {profile.displayName}
          </Text>
          {Boolean(profile.email) && (
            <Text variant="small" color="secondary" numberOfLines={1}>
              {profile.email}
            </Text>
          )}
        </Column>
        <IconButton
          icon="create-outline"
          color="secondary"
          label="Change your name"
          onPress={() => setEditing(true)}
        />
      </Row>
      {isEditing && <RenameSheet name={profile.displayName} onClose={() => setEditing(false)} />}
    </Card>
  );
}
