import { ChannelFailure } from './failure.js';

/** Posts JSON text to a member's address. Only a 2xx counts as taken; a redirect is not followed. */
export async function postJson({ outbound }, url, { body, headers, signal }) {
  const { ok, status } = await outbound.request(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body,
    signal,
  });
  if (!ok) throw new ChannelFailure(`The address answered with status ${status}`);
}
