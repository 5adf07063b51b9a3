import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Gives Android's Back to `onBack`, if there is one, while the screen is in front. */
export function useBackButton(onBack) {
  const isListening = useIsFocused() && Boolean(onBack) && Platform.OS === 'android';
  const handle = useEffectEvent(() => onBack());
  useEffect(() => {
    if (!isListening) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handle();
      return true;
    });
    return () => subscription.remove();
  }, [isListening]);
}
