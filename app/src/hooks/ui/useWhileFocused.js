import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useRef } from 'react';

/** `value`, or while another screen is in front, the last one that this screen showed. */
export function useWhileFocused(value) {
  const isFocused = useIsFocused();
  const shown = useRef(null);
  useLayoutEffect(() => {
    if (isFocused) shown.current = value;
  });
  return isFocused ? value : shown.current;
}
