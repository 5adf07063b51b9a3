import * as z from 'zod';
import { LENGTHS } from './limits.js';
import { countCodePoints, oneLine, storable } from './text.js';
import { isTimeZone } from './zones.js';

function boundedText(label, { min, max }, tidy) {
  const message = `${label} must be ${min > 0 ? `${min}–${max}` : `at most ${max}`} characters`;
  return z
    .string(message)
    .overwrite((value) => tidy(storable(value)))
    .refine((value) => {
      const length = countCodePoints(value);
      return length >= min && length <= max;
    }, message);
}

/** Text of one line: line breaks and runs of spaces become one space. */
export const line = (label, length) => boundedText(label, length, oneLine);

export const paragraph = (label, length) => boundedText(label, length, (value) => value.trim());

/** One of `values`, in any letter case and with a space or hyphen for an underscore. */
export function choice(label, values) {
  const spell = (value) => value.trim().toLowerCase().replace(/[ -]/g, '_');
  const bySpelling = new Map(values.map((value) => [spell(value), value]));
  return z.preprocess(
    (value) => (typeof value === 'string' ? (bySpelling.get(spell(value)) ?? value) : value),
    z.enum(values, `${label} must be one of ${values.join(', ')}`),
  );
}

const isBlank = (value) => typeof value === 'string' && value.trim() === '';

/** May be left out. Null and blank text both clear it. */
export const clearable = (schema) =>
  z.preprocess((value) => (isBlank(value) ? null : value), schema.nullable()).optional();

/** A query parameter, where blank means absent. */
export const filter = (schema) =>
  z.preprocess((value) => (isBlank(value) ? undefined : value), schema.optional());

/** A query parameter with several values, repeated or separated by commas. */
export const filterList = (schema) =>
  z.preprocess((value) => {
    const values = [value ?? []].flat().flatMap((part) => String(part).split(','));
    const filled = values.filter((part) => !isBlank(part));
    return filled.length > 0 ? filled : undefined;
  }, z.array(schema).optional());

export const id = (label = 'Id') => z.guid(`${label} must be a UUID`).toLowerCase();

export const title = line('Title', LENGTHS.title);
export const searchText = filter(line('Search', LENGTHS.search));
export const timeZone = z
  .string('Time zone must be text')
  .trim()
  .refine(isTimeZone, 'Time zone must be an IANA name, such as Europe/Berlin');
