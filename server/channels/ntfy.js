import { postJson } from './postJson.js';

const PRIORITIES = { info: 2, warning: 3, error: 4, critical: 5 };

// At ntfy's priority 2 a phone stays silent, and a test or a mention is meant to be noticed.
const priorityOf = ({ count, severity }) => (count === 0 ? 3 : PRIORITIES[severity]);

export function sendToNtfy(ctx, { destination, message, acknowledgeUrl }, signal) {
  // JSON is published to the server's root, with the topic in the body.
  const root = new URL(destination.address);
  const [, folder, topic] = /^(.*\/)([^/]+)\/?$/.exec(root.pathname);
  root.pathname = folder;
  const button = { action: 'http', label: 'Acknowledge', method: 'POST', clear: true };
  const body = JSON.stringify({
    topic,
    title: message.title,
    message: message.body,
    priority: priorityOf(message),
    click: message.url,
    actions: acknowledgeUrl && [{ ...button, url: acknowledgeUrl }],
  });
  const headers = destination.secret ? { authorization: `Bearer ${destination.secret}` } : {};
  return postJson(ctx, root.href, { body, headers, signal });
}
