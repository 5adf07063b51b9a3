import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

/**
 * Stands in for an OpenAI-compatible server. It keeps its `requests`, and answers with `content`
 * (text, or an object to send as JSON) and `status`, or not at all while `hangs` is set.
 */
export async function startAiServer(t, content) {
  const ai = { requests: [], content, status: 200, hangs: false };
  const http = createServer(async (request, response) => {
    ai.requests.push({ url: request.url, headers: request.headers, body: await json(request) });
    if (ai.hangs) return;
    const text = typeof ai.content === 'string' ? ai.content : JSON.stringify(ai.content);
    response.writeHead(ai.status, { 'content-type': 'application/json' });
    response.end(JSON.stringify({ choices: [{ message: { role: 'assistant', content: text } }] }));
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');
  ai.env = { WATCHPOST_AI_URL: `http://127.0.0.1:${http.address().port}/v1` };
  ai.stop = () => {
    http.close();
    http.closeAllConnections();
  };
  t.after(ai.stop);
  return ai;
}
