import { postJson } from './postJson.js';

const PRIORITIES = { info: 2, warning: 3, error: 4, critical: 5 };

// At ntfy's priority 2 a phone stays silent, and a test or a mention is meant to be noticed.
function priorityOf({ kind, count, severity }) {
  if (kind === 'ending') return PRIORITIES.info;
  return count === 0 ? 3 : PRIORITIES[severity];
}

export async function sendToNtfy(ctx, { destination, message, acknowledgeUrl }, signal) {
  // JSON is published to the server's root, with the topic in the body.
  const root = new URL(destination.address);
  const [, folder, topic] = /^(.*\/)([^/]+)\/?$/.exec(root.pathname);
  root.pathname = folder;
  const button = { action: 'http', label: 'Acknowledge', method: 'POST', clear: true };
  const body = JSON.stringify({
    topic,
    // Each push has its own, since a message that replaces another is not sure to ring.
    sequence_id: message.replaces ?? message.id,
    title: message.title,
    message: message.body,
    priority: priorityOf(message),
    click: message.url,
    actions: acknowledgeUrl && [{ ...button, url: acknowledgeUrl }],
  });
  const headers = destination.secret ? { authorization: `Bearer ${destination.secret}` } : {};
  await postJson(ctx, root.href, { body, headers, signal });
  // A server before 2.16 has no such route, and the ending has arrived either way.
  await Promise.allSettled(
    (message.removes ?? []).map((id) =>
      postJson(ctx, new URL(`${topic}/${id}/clear${root.search}`, root).href, {
        method: 'PUT',
        headers,
        signal,
      }),
    ),
  );
}
