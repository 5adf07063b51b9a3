import { ROLE_LOOKS } from '../../config/roleLooks';
import { useOpenInvites, useRevokeInvite } from '../../hooks/data/invites';
import { formatMoment } from '../../utils/format';
import { Button } from '../common/Button';
import { GroupRow, RowGroup } from '../common/RowGroup';

export function OpenInvites() {
  const invites = useOpenInvites().data;
  const revoke = useRevokeInvite();
  if (!invites?.length) return null;
  return (
    <RowGroup title="Open invites">
      {invites.map((invite) => (
        <GroupRow
          key={invite.id}
          icon="link-outline"
          label={ROLE_LOOKS[invite.role].label}
          detail={`Until ${formatMoment(invite.expiresAt)}`}
          trailing={<Button label="Revoke" kind="plain" small onPress={() => revoke.run(invite)} />}
        />
      ))}
    </RowGroup>
  );
}
