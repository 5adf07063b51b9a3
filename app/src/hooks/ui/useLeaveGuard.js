import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { askToDiscard } from '../../services/ui/confirm';
import { usePane } from './splitView';

/** Asks before typed text is lost by leaving. Returns a function to call once it is saved. */
export function useLeaveGuard(hasUnsavedText) {
  const navigation = useNavigation();
  const isSaved = useRef(false);
  const hold = usePane()?.hold;
  useEffect(() => (hasUnsavedText ? hold?.() : undefined), [hasUnsavedText, hold]);
  usePreventRemove(hasUnsavedText, async ({ data }) => {
    if (isSaved.current || (await askToDiscard())) navigation.dispatch(data.action);
  });
  return () => {
    isSaved.current = true;
  };
}
