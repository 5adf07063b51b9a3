import { useMutation } from '@tanstack/react-query';
import { AI_TIMEOUT, MAX_OFFERED_LABELS } from '../../../rules/ai';
import { api } from '../services/http';

// Given up by a signal and not by the client's timeout: a slow model is not a lost connection.
async function requestDraft(body) {
  const giveUp = new AbortController();
  const timer = setTimeout(() => giveUp.abort(), AI_TIMEOUT);
  try {
    return await api.post('/ai/draft', body, { signal: giveUp.signal, timeout: 0 });
  } finally {
    clearTimeout(timer);
  }
}

export function useDraft(kind, labels) {
  const { mutate, data, isPending, isError, reset } = useMutation({
    mutationFn: (text) => requestDraft({ kind, text, labels: labels.slice(0, MAX_OFFERED_LABELS) }),
  });
  return { ask: mutate, draft: data, busy: isPending, failed: isError, discard: reset };
}
