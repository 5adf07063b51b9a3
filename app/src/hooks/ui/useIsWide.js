import { useWindowDimensions } from 'react-native';
import { WIDTHS } from '../../theme/tokens';

/** Whether there is room for a list beside its detail or, at `desk`, for the tabs beside both. */
export function useIsWide(size = 'split') {
  return useWindowDimensions().width >= WIDTHS[size];
}
