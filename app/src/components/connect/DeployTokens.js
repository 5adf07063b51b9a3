import { useState } from 'react';
import { newDeployToken } from '../../../../rules/deploys';
import {
  useCreateDeployToken,
  useDeployTokens,
  useRevokeDeployToken,
} from '../../hooks/data/deploys';
import { useNow } from '../../hooks/ui/useNow';
import { formatAgo } from '../../utils/format';
import { FieldSheet } from '../accounts/FieldSheet';
import { Button } from '../common/Button';
import { CopyBlock } from '../common/CopyBlock';
import { Labelled } from '../common/Fields';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';

function TokenRow({ token }) {
  const { name, lastUsedAt } = token;
  const revoke = useRevokeDeployToken();
  const now = useNow();
  return (
    <Row>
      <Column grow>
        <Text variant="strong">{name}</Text>
        <Text variant="small" color="secondary">
          {lastUsedAt ? `Used ${formatAgo(lastUsedAt, now)}` : 'Not used yet'}
        </Text>
      </Column>
      <Button
        label="Revoke"
        aria-label={`Revoke ${name}`}
        kind="plain"
        small
        onPress={() => revoke.run(token)}
      />
    </Row>
  );
}

function NewTokenSheet({ projectId, onMade, onClose }) {
  const create = useCreateDeployToken(projectId, (made) => {
    onMade(made);
    onClose();
  });
  return (
    <FieldSheet
      title="New deploy token"
      label="Name"
      placeholder="GitHub Actions"
      button="Create token"
      rule={newDeployToken.shape.name}
      save={create}
      onClose={onClose}
    />
  );
}

/** The owner's tokens. `children(secret)` is given that of one just made, until it is revoked. */
export function DeployTokens({ projectId, children }) {
  const tokens = useDeployTokens(projectId).data ?? [];
  const [isNaming, setNaming] = useState(false);
  const [made, setMade] = useState();
  const secret = tokens.some(({ id }) => id === made?.id) ? made.token : undefined;
  return (
    <>
      {tokens.map((token) => (
        <TokenRow key={token.id} token={token} />
      ))}
      {secret && (
        <Labelled label="Deploy token">
          <CopyBlock what="Deploy token" text={secret} />
          <Text variant="small" color="secondary">
            Copy it now, and keep it among your build’s secrets. It is shown only this once.
          </Text>
        </Labelled>
      )}
      <Button
        kind="secondary"
        small
        icon="add"
        label="New deploy token"
        onPress={() => setNaming(true)}
      />
      {isNaming && (
        <NewTokenSheet projectId={projectId} onMade={setMade} onClose={() => setNaming(false)} />
      )}
      {children(secret)}
    </>
  );
}
