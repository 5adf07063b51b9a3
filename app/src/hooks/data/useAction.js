import { useMutation } from '@tanstack/react-query';
import { refreshWatchers } from '../../services/sync/liveCache';
import { showToast } from '../../services/ui/toast';

/**
 * A write that needs a connection, as `{run, busy, error}`. Afterwards whatever watches a kind in
 * `changes` is refetched. A failure shows as a toast, unless the screen shows `error` `inline`.
 */
export function useAction(perform, { changes = [], onDone, inline = false } = {}) {
  const { mutate, isPending, error } = useMutation({
    mutationFn: perform,
    onSuccess(reply, input) {
      changes.forEach(refreshWatchers);
      return onDone?.(reply, input);
    },
    onError: (failure) => inline || showToast(failure.message),
  });
  return { run: mutate, busy: isPending, error };
}
