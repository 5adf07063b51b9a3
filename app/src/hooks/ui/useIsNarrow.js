import { useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { BesideContext } from './splitView';

const ROOMY_WIDTH = 375;

/** Whether a line holds less than on a usual phone: on a small one, in a side list, in large text. */
export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  const listWidth = useContext(BesideContext)?.width;
  return (listWidth || width) / fontScale < ROOMY_WIDTH;
}
