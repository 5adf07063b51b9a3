import { useState } from 'react';
import { useWorkspaces } from '../../hooks/data/workspaces';
import { IconButton } from '../common/IconButton';
import { WorkspaceSwitcher } from '../workspaces/WorkspaceSwitcher';

/** A header button, for a member of several workspaces. */
export function SwitchWorkspace() {
  const [isOpen, setOpen] = useState(false);
  const hasSeveral = useWorkspaces().data?.length > 1;
  return (
    <>
      {hasSeveral && (
        <IconButton icon="swap-horizontal" label="Switch workspace" onPress={() => setOpen(true)} />
      )}
      {isOpen && <WorkspaceSwitcher onClose={() => setOpen(false)} />}
    </>
  );
}
