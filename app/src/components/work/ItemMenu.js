import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { canDeleteItem } from '../../../../rules/items';
import { deleteItem, editItem } from '../../hooks/data/items';
import { useProfile, useWorkspace } from '../../hooks/data/workspaces';
import { useGoBack } from '../../hooks/ui/useGoBack';
import { confirm } from '../../services/ui/confirm';
import { IconButton } from '../common/IconButton';
import { OptionSheet } from '../common/Sheet';

/** The header's buttons: edit, and a menu to cancel or delete. */
export function ItemMenu({ item }) {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const [isOpen, setOpen] = useState(false);
  const member = { userId: useProfile()?.id, role: useWorkspace()?.role };

  async function remove() {
    const agreed = await confirm({
      title: `Delete this ${item.type}?`,
      message: 'Its comments and history go with it. This cannot be undone.',
      action: 'Delete',
      danger: true,
    });
    if (!agreed) return;
    await deleteItem(item);
    goBack();
  }

  const actions = { cancel: () => editItem(item, { cancelled: true }), remove };
  const options = [
    !item.cancelled && {
      value: 'cancel',
      label: `Cancel ${item.type}`,
      detail: 'Keeps it, but out of counts and release progress',
      icon: 'ban',
    },
    canDeleteItem(item, member) && {
      value: 'remove',
      label: `Delete ${item.type}`,
      icon: 'trash',
      danger: true,
    },
  ].filter(Boolean);

  return (
    <>
      <IconButton
        icon="create-outline"
        label="Edit"
        onPress={() => navigation.navigate('ItemEdit', { id: item.id })}
      />
      {options.length > 0 && (
        <IconButton icon="ellipsis-horizontal" label="More" onPress={() => setOpen(true)} />
      )}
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
