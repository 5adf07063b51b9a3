import { getStateFromPath } from '@react-navigation/native';
import { Dimensions } from 'react-native';
import { LIST_TABS } from '../config/listTabs';
import { WIDTHS } from '../theme/tokens';

const SHOWN_BESIDE = ['AlertDetail', 'ItemDetail'];

/** What a path opens. On a wide screen, an alert or an item opens beside its list. */
export function stateOfPath(path, config) {
  const state = getStateFromPath(path, config);
  const { name, params } = state?.routes[0] ?? {};
  if (!SHOWN_BESIDE.includes(name) || Dimensions.get('window').width < WIDTHS.split) return state;
  const tab = { name: LIST_TABS[name], params: { open: params.id } };
  return { routes: [{ name: 'Tabs', state: { routes: [tab] } }] };
}
