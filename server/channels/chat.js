import { cut } from '../../rules/text.js';
import { postJson } from './postJson.js';

// One body serves all three: Mattermost and Slack read `text`, and Discord reads `content`.

const ZERO_WIDTH_SPACE = '\u200b';

// Discord refuses more than 2,000 characters, and a summary has up to six further lines.
const LONGEST_FURTHER_LINE = 240;

// Mattermost expands <!channel> and <address|words> before it reads any markup, and Slack does so
// even in code, where an entity would show as typed in the other two.
const LOOK_ALIKES = { '<': '‹', '>': '›', '`': 'ˋ' };

/** As code, in which no markup applies, and with nothing left that could ping or link. */
function asPlainText(line, longest = Infinity) {
  const tame = line
    .replace(/[<>`]/g, (mark) => LOOK_ALIKES[mark])
    .replace(/[@&]|:(?=\/\/)/g, `$&${ZERO_WIDTH_SPACE}`);
  return `\`${cut(tame, longest)}\``;
}

export function sendToChat(ctx, { destination, message }, signal) {
  const lines = message.body.split('\n');
  const [first, ...rest] =
    message.kind !== 'summary'
      ? [`${message.title} · ${lines.join(' · ')}`]
      : [message.title, ...lines];
  const text = [
    `${asPlainText(first)} ${message.url}`,
    ...rest.map((line) => asPlainText(line, LONGEST_FURTHER_LINE)),
  ].join('\n');
  const body = JSON.stringify({ text, content: text, allowed_mentions: { parse: [] } });
  return postJson(ctx, destination.address, { body, signal });
}
