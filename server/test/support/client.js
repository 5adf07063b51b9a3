import assert from 'node:assert/strict';
import { io } from 'socket.io-client';
import { eventually } from './waiting.js';

/**
 * Calls a server over HTTP with a bearer token. `send` resolves to `{status, body, headers}`;
 * `get`, `post` and `delete` resolve to the body, and fail the test on anything but success.
 */
export function createClient(url, token) {
  async function send(method, path, body, headers) {
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: typeof body === 'string' || body instanceof Uint8Array ? body : JSON.stringify(body),
      redirect: 'manual',
    });
    const text = await response.text();
    const isJson = text && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(text) : text,
    };
  }
  const succeed = (method) => async (path, body, headers) => {
    const reply = await send(method, path, body, headers);
    assert.ok(
      reply.status < 300,
      `${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`,
    );
    return reply.body;
  };
  return { token, send, get: succeed('GET'), post: succeed('POST'), delete: succeed('DELETE') };
}

/** A connected socket. `heard(event, matches)` waits for a payload; `received` lists them all. */
export async function openSocket(t, url, token) {
  const socket = io(url, { auth: { token }, transports: ['websocket'], reconnection: false });
  t.after(() => socket.close());
  const received = [];
  socket.onAny((event, data) => received.push({ event, data }));
  await new Promise((resolve, reject) =>
    socket.once('connect', resolve).once('connect_error', reject),
  );
  const heard = (name, matches = () => true) =>
    eventually(() => {
      const found = received.find(({ event, data }) => event === name && matches(data));
      assert.ok(found, `no matching ${name} arrived`);
      return found.data;
    });
  return {
    socket,
    received,
    heard,
    join: (workspaceId) => socket.emitWithAck('join', { workspaceId }),
  };
}
