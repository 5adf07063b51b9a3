import { sum } from 'es-toolkit/math/sum';
import * as z from 'zod';

/** Spellings of a number, each with the marks to drop from it. A comma that is left is decimal. */
const SPELLINGS = [
  [/^(\d+[.,]?\d*|[.,]\d+)$/, ''],
  [/^\d{1,3}(,\d{3})+(\.\d+)?$/, ','],
  [/^\d{1,3}(\.\d{3})+(,\d+)?$/, '.'],
  [/^\d{1,3}( \d{3})+([.,]\d+)?$/, ' '],
];

const AMBIGUOUS = /^[1-9]\d{0,2},\d{3}$/;

/** Reads a number as people type it. Gives `{value}`, or a `problem` that ends a sentence. */
function readNumber(text) {
  const [, sign, digits] = text
    .normalize('NFKC')
    .replace(/(%|ms)\s*$/i, '')
    .trim()
    .match(/^([-−+]?)(.*)$/s);
  if (AMBIGUOUS.test(digits)) {
    const [whole, decimal] = ['', '.'].map((mark) => sign + digits.replace(',', mark));
    return { problem: `could be ${whole} or ${decimal}. Type one of those` };
  }
  const spelling = SPELLINGS.find(([pattern]) => pattern.test(digits));
  if (!spelling) return { problem: 'must be a number, such as 99.5' };
  const size = Number(digits.replaceAll(spelling[1], '').replace(',', '.'));
  return { value: ['-', '−'].includes(sign) ? 0 - size : size };
}

/** A number, or text such as "99,5", "1 200" or "99.5%". */
export const typedNumber = (label) =>
  z.preprocess(
    (given, { issues }) => {
      if (typeof given !== 'string') return given;
      const { value, problem } = readNumber(given);
      if (problem) issues.push({ code: 'custom', input: given, message: `${label} ${problem}` });
      return value;
    },
    z.number(`${label} must be a number, such as 99.5`),
  );

/** Null when there are no values. */
export const mean = (values) => (values.length > 0 ? sum(values) / values.length : null);

/** Null when there are no values. Of an even number, the lower middle one, so it really occurred. */
export const median = (values) =>
  [...values].sort((a, b) => a - b)[Math.floor((values.length - 1) / 2)] ?? null;
