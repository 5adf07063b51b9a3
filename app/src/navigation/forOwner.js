import { StackScreen } from '../components/common/Screen';
import { OwnersOnly } from '../components/deletion/OwnersOnly';
import { useCan } from '../hooks/data/workspaces';

// The navigator asks for a screen at each render, and a new component would lose its state.
const guarded = new Map();

/** A screen that only the open workspace's owner gets, however a link led there. */
export function forOwner(Screen, title) {
  function Guarded(props) {
    if (useCan('manageWorkspace')) return <Screen {...props} />;
    return (
      <StackScreen title={title}>
        <OwnersOnly />
      </StackScreen>
    );
  }
  if (!guarded.has(Screen)) guarded.set(Screen, Guarded);
  return guarded.get(Screen);
}
