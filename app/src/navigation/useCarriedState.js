import { useRef } from 'react';

const FIRST_SCREENS = { inWorkspace: 'Tabs', noWorkspace: 'Welcome' };

// Deleting an account means deleting its workspaces first, from this screen.
const outlivesWorkspace = ({ name }) => name === 'DeleteAccount';

/**
 * The navigator starts afresh when the stage changes or the open workspace goes. This gives it the
 * screens to start with then, in place of those that the browser's address still names.
 */
export function useCarriedState(stage) {
  const last = useRef();
  const first = FIRST_SCREENS[stage];
  const kept = last.current?.routes.filter(outlivesWorkspace).map(({ name }) => ({ name }));
  return {
    initialState: first && kept && { routes: [{ name: first }, ...kept] },
    remember: (state) => void (last.current = state),
  };
}
