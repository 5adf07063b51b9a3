import axios from 'axios';
import { CALL_TIMEOUT } from '../../../rules/limits';
import { setOnline } from './connection';
import { loseSession, useSession } from './session';

/** `status` is 0 when the server did not answer. The message is fit to show. */
export class ApiError extends Error {
  constructor(response) {
    super(response?.data?.error?.message ?? 'The server cannot be reached. Check your connection');
    this.status = response?.status ?? 0;
    this.code = response?.data?.error?.code;
    this.data = response?.data;
  }

  /** Whether the same call may work later. */
  get isPassing() {
    return this.status === 0 || this.status === 429 || this.status >= 500;
  }
}

export async function request({ headers, ...call }) {
  const { serverUrl, token } = useSession.getState();
  try {
    const { data } = await axios({
      baseURL: serverUrl,
      timeout: CALL_TIMEOUT,
      paramsSerializer: { indexes: null },
      headers: { ...(token && { Authorization: `Bearer ${token}` }), ...headers },
      ...call,
    });
    setOnline(true);
    return data;
  } catch (error) {
    if (axios.isCancel(error)) throw error;
    const failure = new ApiError(error.response);
    setOnline(Boolean(failure.code));
    const isSessionRefused = failure.status === 401 && !call.url.startsWith('/auth/');
    if (isSessionRefused && token === useSession.getState().token) await loseSession();
    throw failure;
  }
}

export const api = {
  get: (url, params, options) => request({ url, params, ...options }),
  post: (url, data = {}, options) => request({ method: 'POST', url, data, ...options }),
  delete: (url) => request({ method: 'DELETE', url }),
};
