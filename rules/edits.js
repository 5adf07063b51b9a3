import * as z from 'zod';
import { cut } from './text.js';

/** Ignoring a misspelt field would report success and lose the edit. */
const changesTo = (fields) =>
  z.strictObject(fields, {
    error: ({ keys }) =>
      keys
        ? `${cut(keys[0], 40)} cannot be changed here. changes takes ${Object.keys(fields).join(', ')}`
        : 'changes must be an object of new values',
  });

/** The body of an edit: `changes` to some of `fields`, and in `base` the values that the editor saw. */
export const editOf = (fields) =>
  z.object({
    changes: changesTo(fields).partial(),
    base: z
      .record(z.string(), z.unknown(), 'base must be an object of the values you saw')
      .default({}),
  });

export const isSameValue = (a, b) => JSON.stringify(a ?? null) === JSON.stringify(b ?? null);

/** Those of `values` that differ from the record's. */
export const differences = (record, values) =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([field, value]) => value !== undefined && !isSameValue(value, record[field]),
    ),
  );

/** The fields that someone else has meanwhile changed to something else. */
export const conflictingFields = (current, { changes, base }) =>
  Object.keys(differences(current, changes)).filter(
    (field) => field in base && !isSameValue(base[field], current[field]),
  );
