import { useState } from 'react';
import { INVITABLE_ROLES } from '../../../../rules/permissions';
import { ROLE_LOOKS } from '../../config/roleLooks';
import { useCreateInvite } from '../../hooks/data/invites';
import { copyText } from '../../services/platform/clipboard';
import { canShareLinks, shareLink } from '../../services/platform/shareLink';
import { optionsOf } from '../../utils/options';
import { SharedLink } from '../accounts/SharedLink';
import { Button } from '../common/Button';
import { SegmentedField } from '../common/ChoiceFields';
import { ErrorText } from '../common/Fields';
import { Sheet } from '../common/Sheet';

function HandOver({ workspace, url }) {
  const message = `Join ${workspace.name} on Watchpost: ${url}`;
  return canShareLinks ? (
    <Button label="Share link" icon="share-outline" onPress={() => shareLink(message)} />
  ) : (
    <Button label="Copy link" icon="copy-outline" onPress={() => copyText(url, 'Invite link')} />
  );
}

/** Chooses a role, then shows the link, which the server keeps only as a hash. */
export function InviteSheet({ workspace, onClose }) {
  const [role, setRole] = useState('developer');
  const [invite, setInvite] = useState();
  const create = useCreateInvite();
  const footer = invite ? (
    <HandOver workspace={workspace} url={invite.url} />
  ) : (
    <Button
      label="Create invite link"
      busy={create.busy}
      onPress={() => create.run(role, { onSuccess: setInvite })}
    />
  );
  return (
    <Sheet title="Invite a teammate" footer={footer} onClose={onClose}>
      {invite ? (
        <SharedLink what="Invite link" url={invite.url}>
          One person can join as {ROLE_LOOKS[invite.role].phrase} within 7 days. The link is shown
          only now.
        </SharedLink>
      ) : (
        <>
          <SegmentedField
            label="Role"
            hint="Both triage alerts and work on bugs, tasks and releases. Only you manage members, projects and keys."
            options={optionsOf(ROLE_LOOKS, INVITABLE_ROLES)}
            value={role}
            onChange={setRole}
          />
          <ErrorText error={create.error} />
        </>
      )}
    </Sheet>
  );
}
