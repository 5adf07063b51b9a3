import { getActionFromState } from '@react-navigation/native';
import { LIST_TABS } from '../config/listTabs';
import { linking } from './linking';
import { navigationRef } from './navigationRef';

/** Opens the screen at a path under /app. Where the app is at its start, its list goes beneath it. */
export function openPath(path) {
  const state = linking.getStateFromPath(path, linking.config);
  if (!state) return;
  const screen = LIST_TABS[state.routes[0].name];
  const isAtStart = ['Tabs', 'Dashboard'].includes(navigationRef.getCurrentRoute()?.name);
  if (screen && isAtStart) navigationRef.navigate('Tabs', { screen });
  navigationRef.dispatch(getActionFromState(state, linking.config));
}
