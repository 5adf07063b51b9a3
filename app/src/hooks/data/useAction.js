import { useMutation } from '@tanstack/react-query';
import { refreshWatchers } from '../../services/sync/liveCache';
import { showToast } from '../../services/ui/toast';

/**
 * A write that needs a connection, as `{run, busy, error}`. Afterwards whatever watches a kind in
 * `changes` is refetched. A failure shows as a toast, unless the screen shows `error` `inline`.
 * Running it again after a lost reply is safe, as is any `api.post` or `api.delete`.
 */
export function useAction(perform, { changes = [], onDone, inline = false } = {}) {
  const { mutate, isPending, error } = useMutation({
    mutationFn: perform,
    onSuccess(reply, input) {
      changes.forEach(refreshWatchers);
      return onDone?.(reply, input);
    },
    onError(failure) {
      // The write may have been made all the same, or refused because the screen is out of date.
      changes.forEach(refreshWatchers);
      if (!inline) showToast(failure.message);
    },
  });
  return { run: mutate, busy: isPending, error };
}
