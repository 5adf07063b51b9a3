import { INGEST } from '../../../rules/limits.js';
import { sha256 } from '../../core/tokens.js';
import { asText, cleanText, cleanTextAsAtFirst } from '../repair.js';
import { FILTERED } from '../scrub/text.js';
import { unreachableAddress } from './dependency.js';
import { maskMessage, withZeros } from './mask.js';
import { maskAsAtFirst, placeOf } from './place.js';

/** Raise it with any change that would give an event another derived fingerprint. */
const FINGERPRINT_VERSION = 2;

const DEFAULT_MARKER = /^\{\{ ?default ?\}\}$/;

export const shortHash = (text) => sha256(text).slice(0, 32);

const hashOf = (...parts) => shortHash(parts.join('\n'));

/**
 * The codes, names or address that a message states, which version 1 masked if they had digits.
 * Empty for none, and otherwise a hash, so that it can be stored with no customer's text in it.
 */
export function codesOf(message) {
  // After a blank line come hints, source, or what was logged beside an error.
  const [summary] = message.split('\n\n', 1);
  const codes = /\d/.test(summary) && (unreachableAddress(summary) ?? maskMessage(summary).kept);
  return codes ? shortHash(codes) : '';
}

/** What an event's fingerprint is derived from: an `address`, or a `pattern` and its place. */
function basisOf({ message }, { type, frames, causes }, template) {
  for (const text of [message, ...causes]) {
    const address = unreachableAddress(text);
    if (address) return { address };
  }
  const { pattern, kept } = maskMessage(template ?? message);
  // A log template hides its arguments, and one of them may be a status.
  const hasArguments = template && !message.startsWith(template);
  return { pattern, kept: hasArguments ? codesOf(message) : kept, type, frames, hasArguments };
}

function derive({ address, pattern, kept, type, frames, hasArguments }) {
  if (address) return hashOf('unreachable', address);
  return hashOf(type, hasArguments && kept ? `${pattern} ${kept}` : pattern, ...frames);
}

/** The text that version 1 saw, whose scrubber knew fewer secrets and more card numbers. */
function textAtFirst(text, sent) {
  const mayDiffer = text.includes(FILTERED) || /\d{13}/.test(text);
  return (mayDiffer && cleanTextAsAtFirst(sent, INGEST.messageLength)) || text;
}

/**
 * What makes two events the same problem. What the sender supplied is used exactly, with version 0.
 * In a list, `{{ default }}` stands for the derived fingerprint.
 *
 * `earlierKeys` are `{key, codes}`: where the event would have gone before this version. With
 * `codes`, only an alert that states them will do.
 */
export function groupOf(record, draft) {
  const given = (Array.isArray(draft.fingerprint) ? draft.fingerprint : [draft.fingerprint]).map(
    asText,
  );
  const parts = given.some((part) => part.trim()) ? given : ['{{ default }}'];
  function fill(derived) {
    const filled = parts.map((part) => (DEFAULT_MARKER.test(part) ? derived : part));
    return filled.length === 1 ? filled[0] : JSON.stringify(filled);
  }
  const keyOf = (derived) => hashOf(record.environment, fill(derived));
  if (!parts.some((part) => DEFAULT_MARKER.test(part)))
    return {
      fingerprint: fill(),
      fingerprintVersion: 0,
      groupKey: keyOf(),
      earlierKeys: [],
      basis: null,
    };

  const place = placeOf(record, draft.errorCode);
  const template = cleanText(draft.template, INGEST.messageLength);
  const basis = basisOf(record, place, template);
  const derived = derive(basis);
  const groupKey = keyOf(derived);

  const { type, frames } = place;
  const text = textAtFirst(template ?? record.message, template ? draft.template : draft.message);
  const key = keyOf(hashOf(type, maskAsAtFirst(withZeros(text)), ...frames));
  const earlierKeys = key === groupKey ? [] : [{ key, codes: codesOf(record.message) }];

  // The guard compares only events that say the same in everything but plain words.
  const isGuarded = parts.length === 1 && !basis.address && !basis.hasArguments;
  return {
    fingerprint: fill(derived),
    fingerprintVersion: FINGERPRINT_VERSION,
    groupKey,
    earlierKeys,
    basis: { isGuarded, ...basis },
  };
}
