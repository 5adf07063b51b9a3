import { useNavigation } from '@react-navigation/native';

/** Goes back, or to the first screen when a link opened this one directly. */
export function useGoBack() {
  const navigation = useNavigation();
  return () =>
    navigation.canGoBack()
      ? navigation.goBack()
      : navigation.replace(navigation.getState().routeNames[0]);
}
