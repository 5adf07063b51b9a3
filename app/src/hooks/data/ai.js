import { useMutation } from '@tanstack/react-query';
import { AI_TIMEOUT, AI_UNAVAILABLE, MAX_OFFERED_LABELS } from '../../../../rules/ai';
import { api } from '../../services/sync/http';

// Given up by a signal and not by the client's timeout: a slow model is not a lost connection.
const requestDraft = (body) =>
  api.post('/ai/draft', body, { signal: AbortSignal.timeout(AI_TIMEOUT), timeout: 0 });

export function useDraft(kind, labels) {
  const { mutate, data, isPending, error, reset } = useMutation({
    mutationFn: (text) => requestDraft({ kind, text, labels: labels.slice(0, MAX_OFFERED_LABELS) }),
  });
  // Only a limit is worth naming: any other failure is for the operator to mend.
  const failure = error && (error.status === 429 ? error : { message: AI_UNAVAILABLE });
  return { ask: mutate, draft: data, busy: isPending, failure, discard: reset };
}
