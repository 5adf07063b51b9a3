import axios from 'axios';
import { CALL_TIMEOUT } from '../../../../rules/limits';
import { onSessionRefused, useSession } from '../session/session';
import { noteConnection } from './connection';
import { ApiError, isGone } from './queue/failures';
import { sendRepeatably } from './unanswered';

// A Wi-Fi login page answers every address with 200, and must not pass for a write that was taken.
const isWebPage = (response) => /^text\/html/.test(response.headers['content-type'] ?? '');

async function failureOf(response, { url, token }) {
  const failure = new ApiError(response);
  noteConnection({ answersCalls: Boolean(failure.code) || !failure.isPassing });
  const isSessionRefused = failure.status === 401 && failure.code && !url.startsWith('/auth/');
  if (isSessionRefused && token === useSession.getState().token)
    await onSessionRefused(failure.code);
  return failure;
}

/** Calls our server as whoever is signed in. Resolves to the reply, or rejects with an ApiError. */
export async function request({ headers, ...call }) {
  const { serverUrl, token } = useSession.getState();
  const response = await axios({
    baseURL: serverUrl,
    timeout: CALL_TIMEOUT,
    paramsSerializer: { indexes: null },
    headers: { ...(token && { Authorization: `Bearer ${token}` }), ...headers },
    ...call,
  }).catch(async (error) => {
    throw axios.isCancel(error) ? error : await failureOf(error.response, { url: call.url, token });
  });
  if (isWebPage(response)) throw await failureOf(undefined, { url: call.url, token });
  noteConnection({ answersCalls: true });
  return response.data;
}

/** A write that is safe to make again. A repeat that `removes` something may find that done. */
function write({ removes, ...call }) {
  const { serverUrl, token } = useSession.getState();
  return sendRepeatably(call.url, [serverUrl, token, call.method, call.data], (attempt) =>
    request({ ...call, headers: { ...attempt.headers, ...call.headers } }).catch((error) => {
      if (!(removes && attempt.isRepeat && isGone(error))) throw error;
    }),
  );
}

export const api = {
  get: (url, params, options) => request({ url, params, ...options }),
  post: (url, data = {}, options) => write({ method: 'POST', url, data, ...options }),
  delete: (url) => write({ method: 'DELETE', url, removes: true }),
};
