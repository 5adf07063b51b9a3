import { useRef } from 'react';
import { showToast } from '../../services/ui/toast';
import { useGoBack } from './useGoBack';
import { useLeaveGuard } from './useLeaveGuard';

/**
 * For a form that fills a screen: asks before its changes are lost, and returns `submit(save)`,
 * which makes a press handler that checks the form, calls `save(values)` and goes back.
 */
export function useSaveAndLeave(form) {
  const markSaved = useLeaveGuard(form.formState.isDirty);
  const goBack = useGoBack();
  // A second tap can land before the screen has gone.
  const isSaving = useRef(false);
  return (save) =>
    form.handleSubmit(async (values) => {
      if (isSaving.current) return;
      isSaving.current = true;
      try {
        await save(values);
      } catch (error) {
        isSaving.current = false;
        showToast(`Not saved: ${error.message}`);
        return;
      }
      markSaved();
      goBack();
    });
}
