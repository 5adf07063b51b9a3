import { useNavigation, useRoute } from '@react-navigation/native';
import { LIST_TABS } from '../../config/listTabs';
import { usePane } from './splitView';

/** Goes back. When a link opened this screen directly, that is to its list or the first screen. */
export function useGoBack() {
  const navigation = useNavigation();
  const screen = LIST_TABS[useRoute().name];
  const pane = usePane();
  if (pane) return pane.close;
  return () =>
    navigation.canGoBack()
      ? navigation.goBack()
      : navigation.replace(navigation.getState().routeNames[0], screen && { screen });
}
