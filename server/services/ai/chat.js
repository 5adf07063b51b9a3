import { AI_TIMEOUT } from '../../../rules/ai.js';

const MAX_REPLY_TOKENS = 1000;

/** Some models put their object in a code fence, or between sentences, whatever they are asked. */
const objectIn = (text) => JSON.parse(text.slice(text.indexOf('{'), text.lastIndexOf('}') + 1));

/**
 * Asks the operator's OpenAI-compatible server for JSON that fits `schema`. The address is a
 * setting and never a user's, so it does not pass through the guarded outbound client.
 */
export async function askForJson({ aiUrl, aiModel, aiKey }, { instructions, text, schema }) {
  const response = await fetch(`${aiUrl}/chat/completions`, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(aiKey && { authorization: `Bearer ${aiKey}` }),
    },
    body: JSON.stringify({
      model: aiModel,
      messages: [
        { role: 'system', content: instructions },
        { role: 'user', content: text },
      ],
      // The one form that both llama.cpp and Ollama read.
      response_format: { type: 'json_schema', json_schema: { name: 'draft', schema } },
      // A model that thinks aloud would use up the time.
      reasoning_effort: 'none',
      temperature: 0,
      max_tokens: MAX_REPLY_TOKENS,
    }),
    redirect: 'error',
    signal: AbortSignal.timeout(AI_TIMEOUT),
  });
  const body = await response.text();
  if (!response.ok) throw new Error(`it answered ${response.status}`);
  return objectIn(JSON.parse(body).choices[0].message.content);
}
