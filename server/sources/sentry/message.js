import { INGEST } from '../../../rules/limits.js';
import { asText, cleanData } from '../repair.js';
import { firstText, isRecord } from '../values.js';

// %s, %.2f, %(name)s, {}, {0} and {Name}
const PLACEHOLDER = /%%|%(?:\((\w{1,64})\))?[-+#\d.]{0,8}[sdifrjoO]|\{[@$]?(\w{0,64})\}/g;

function format(template, rawParams) {
  if (typeof rawParams !== 'object' || rawParams === null) return template;
  // Scrubbed while they still have their names.
  const params = cleanData(rawParams);
  let next = 0;
  let room = INGEST.messageLength;
  return template.replace(PLACEHOLDER, (placeholder, percentName, braceName) => {
    if (placeholder === '%%') return '%';
    const name = percentName ?? braceName;
    const key = name && Object.hasOwn(params, name) ? name : next++;
    // A template could otherwise repeat one long value until memory ran out.
    if (room <= 0 || !Object.hasOwn(params, key)) return placeholder;
    const text = asText(params[key]);
    room -= text.length;
    return text;
  });
}

function readEntry(entry) {
  if (!isRecord(entry)) return { text: firstText(asText(entry)) };
  const template = firstText(asText(entry.message));
  const text = firstText(entry.formatted) ?? (template && format(template, entry.params));
  return { text, template };
}

/** An event's logged `text`, and the `template` that it was made from. Either may be missing. */
export function readLogged({ logentry, message }) {
  const entry = readEntry(logentry);
  return entry.text ? entry : readEntry(message);
}
