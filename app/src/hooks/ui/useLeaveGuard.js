import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirm } from '../../services/ui/confirm';

/** Asks before typed text is lost by going back. Returns a function to call once it is saved. */
export function useLeaveGuard(hasUnsavedText) {
  const navigation = useNavigation();
  const isSaved = useRef(false);
  usePreventRemove(hasUnsavedText, async ({ data }) => {
    const question = {
      title: 'Discard your changes?',
      message: 'What you typed has not been saved.',
      action: 'Discard',
      danger: true,
    };
    if (isSaved.current || (await confirm(question))) navigation.dispatch(data.action);
  });
  return () => {
    isSaved.current = true;
  };
}
