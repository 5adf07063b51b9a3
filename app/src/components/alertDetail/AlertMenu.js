import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { deleteAlert } from '../../hooks/data/alerts';
import { useServerUrl, useSignInOptions } from '../../hooks/data/signIn';
import { useCan } from '../../hooks/data/workspaces';
import { useGoBack } from '../../hooks/ui/useGoBack';
import { copyText } from '../../services/platform/clipboard';
import { canShareLinks, shareLink } from '../../services/platform/shareLink';
import { confirm } from '../../services/ui/confirm';
import { IconButton } from '../common/IconButton';
import { OptionSheet } from '../common/Sheet';

/** The header's buttons: share, and a menu to copy the link, edit or delete. */
export function AlertMenu({ alert, isReadOnly }) {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const [isOpen, setOpen] = useState(false);
  const mayDelete = useCan('deleteAlert') && !isReadOnly;
  const serverUrl = useServerUrl();
  const link = `${useSignInOptions().data?.publicUrl ?? serverUrl}/app/alerts/${alert.id}`;

  async function remove() {
    const agreed = await confirm({
      title: 'Delete this alert?',
      message: 'Its events and history go with it, for good. A later event opens a new alert.',
      action: 'Delete',
      danger: true,
    });
    if (!agreed) return;
    await deleteAlert(alert);
    goBack();
  }

  const actions = {
    copy: () => copyText(link, 'Link'),
    edit: () => navigation.navigate('EditAlert', { id: alert.id }),
    remove,
  };
  const options = [
    { value: 'copy', label: 'Copy link', icon: 'link' },
    !isReadOnly && { value: 'edit', label: 'Edit title and severity', icon: 'create-outline' },
    mayDelete && { value: 'remove', label: 'Delete alert', icon: 'trash', danger: true },
  ].filter(Boolean);

  return (
    <>
      <IconButton
        icon="share-outline"
        label="Share link"
        onPress={canShareLinks ? () => shareLink(link) : actions.copy}
      />
      <IconButton icon="ellipsis-horizontal" label="More" onPress={() => setOpen(true)} />
      {isOpen && (
        <OptionSheet
          title="More"
          options={options}
          onChoose={(action) => actions[action]()}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
