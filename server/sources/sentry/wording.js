import { asText } from '../repair.js';
import { firstText } from '../values.js';
import { readLogged } from './message.js';

/** Ruby ends an error's first line with its type, and goes on with hints and lines of source. */
function splitAtType(type, value) {
  const mark = ` (${type})`;
  const firstLine = value.split('\n', 1)[0];
  if (!firstLine.endsWith(mark)) return [value, ''];
  return [firstLine.slice(0, -mark.length), value.slice(firstLine.length)];
}

/** An event's `title` and `message`, and the `template` to group it by. */
export function readWording(event, thrown, mechanism) {
  const logged = readLogged(event);
  const type = asText(thrown.type).trim();
  const value = asText(thrown.value).trim();
  // Node gives a plain message a made-up exception with no type, to carry the caller's stack.
  if (!type) {
    const text = logged.text ?? value;
    return { title: text, message: text, template: logged.template };
  }
  const [summary, hints] = splitAtType(type, value);
  const template = summary && summary !== type ? `${type}: ${summary}` : type;
  // An NSError's value is a bare code. Its description is in the user's language, so is only shown.
  const description = /^Code: /.test(value) && firstText(mechanism.data?.NSLocalizedDescription);
  const title = description ? `${type}: ${description} (${value})` : template;
  const text = title + hints;
  const isLoggedApart = logged.text && !text.includes(logged.text);
  return { title, message: isLoggedApart ? `${text}\n\n${logged.text}` : text, template };
}
