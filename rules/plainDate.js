import * as z from 'zod';

const YEAR_FIRST = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$/;

const respell = (text) =>
  text
    .trim()
    .replace(YEAR_FIRST, (_all, year, month, day) =>
      [year, month.padStart(2, '0'), day.padStart(2, '0')].join('-'),
    );

/** A calendar date with no time or zone. Only year-first spellings, since 03/04 is ambiguous. */
export const plainDate = (label) =>
  z.preprocess(
    (value) => (typeof value === 'string' ? respell(value) : value),
    z.iso.date(`${label} must be a real date, written like 2027-03-12`),
  );
