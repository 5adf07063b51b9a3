import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { onKey } from '../../services/platform/keys';

/** Runs `handlers[key]` while the screen is in front. A key that is held down acts once. */
export function useKeys(handlers) {
  const isFocused = useIsFocused();
  const handle = useEffectEvent((key, isRepeat) => !isRepeat && handlers[key]?.());
  useEffect(() => (isFocused ? onKey(handle) : undefined), [isFocused]);
}
