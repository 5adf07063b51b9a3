import { useWindowDimensions } from 'react-native';

const ROOMY_WIDTH = 375;

/** Whether a line holds less text than on a usual phone, as on a small one or with large text. */
export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_WIDTH;
}
