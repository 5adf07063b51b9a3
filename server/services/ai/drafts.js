import { AI_UNAVAILABLE } from '../../../rules/ai.js';
import { unavailable } from '../../core/errors.js';
import { askForJson } from './chat.js';
import { DRAFT_KINDS } from './kinds.js';

// A schema only limits what a model may write and is not shown to it, so the prompt repeats it.
const instructionsFor = ({ subject, fields }, labels) =>
  [
    `Turn the user's note into ${subject}, in the note's language. Invent no facts.`,
    'Reply with one JSON object that has these fields:',
    ...Object.entries(fields).map(([name, { description }]) => `- ${name}: ${description}`),
    ...(fields.labels ? [`Known labels: ${JSON.stringify(labels)}`] : []),
  ].join('\n');

const schemaFor = ({ fields }) => ({
  type: 'object',
  properties: fields,
  required: Object.keys(fields),
  additionalProperties: false,
});

// The messages of parsers quote the reply, which repeats what a member typed.
const reasonFor = (error) =>
  ['SyntaxError', 'ZodError'].includes(error.name)
    ? 'its reply is not a draft'
    : (error.cause?.code ?? error.message);

/** Drafts a record from typed text. Nothing is stored, and every failure is the same refusal. */
export async function draftFromText({ settings, log }, { kind, text, labels }) {
  if (!settings.aiUrl) throw unavailable(AI_UNAVAILABLE);
  const draftKind = DRAFT_KINDS[kind];
  try {
    const reply = await askForJson(settings, {
      instructions: instructionsFor(draftKind, labels),
      schema: schemaFor(draftKind),
      text,
    });
    return draftKind.accept(reply, labels);
  } catch (error) {
    log.warn({ reason: reasonFor(error) }, 'the AI server gave no draft');
    throw unavailable(AI_UNAVAILABLE);
  }
}
