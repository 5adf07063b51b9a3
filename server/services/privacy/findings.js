import { sortBy } from 'es-toolkit/array';
import { upperFirst } from 'es-toolkit/string';
import { CUT_MARK, cut, oneLine } from '../../../rules/text.js';
import { tableNamed } from '../../db/catalog.js';

const EXAMPLES_A_KIND = 2;
const EXAMPLE_LENGTH = 100;
const LEAD_LENGTH = 40;
const RANKS = { events: -1, alert_customers: 1 };

/** The part of a change around its first difference. */
function excerpt({ before, after }) {
  const [old, fresh] = [before, after].map((text) => Array.from(oneLine(text)));
  const start = Math.max(0, old.findIndex((letter, at) => letter !== fresh[at]) - LEAD_LENGTH);
  const part = (letters) =>
    (start > 0 ? CUT_MARK : '') + cut(letters.slice(start).join(''), EXAMPLE_LENGTH);
  return { before: part(old), after: part(fresh) };
}

function labelOf(table) {
  const [noun, nouns = noun && `${noun}s`] = tableNamed(table).inErasure ?? [];
  return upperFirst(nouns ?? table.replaceAll('_', ' '));
}

/** Gathers `kinds`, each `{kind, label, count, examples}`, from the records that hold a customer. */
export function createFindings() {
  const kinds = new Map();
  return {
    add(table, [change]) {
      if (!kinds.has(table))
        kinds.set(table, { kind: table, label: labelOf(table), count: 0, examples: [] });
      const found = kinds.get(table);
      found.count += 1;
      if (found.examples.length === EXAMPLES_A_KIND) return;
      const example = excerpt(change);
      if (found.examples.every(({ before }) => before !== example.before))
        found.examples.push(example);
    },
    // Events matter most, and then the tables that were swept last.
    kinds: () => sortBy([...kinds.values()].reverse(), [({ kind }) => RANKS[kind] ?? 0]),
  };
}

/** For a receipt, which must not hold what was erased. */
export const withoutErasedText = (kinds) =>
  kinds.map((kind) => ({ ...kind, examples: kind.examples.map(({ after }) => ({ after })) }));

export const withoutExamples = (kinds) => kinds.map((kind) => ({ ...kind, examples: [] }));
