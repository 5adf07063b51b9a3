import * as z from 'zod';
import { id, timeZone } from './fields.js';
import { plainDate } from './plainDate.js';
import { timeOfDay } from './push.js';
import { DAY } from './time.js';

export const ROTA = {
  members: 100,
  shiftDays: 90,
  escalateAfterMinutes: { usual: 5, most: 120 },
  overrides: 200,
  // How far ahead an override may end, and a calendar feed goes.
  horizon: 366 * DAY,
  // How long an override is kept after its end, and a calendar feed looks back.
  memory: 30 * DAY,
};

function wholeNumber(label, most) {
  const message = `${label} must be a whole number from 1 to ${most}`;
  return z.preprocess(
    (given) => (typeof given === 'string' ? Number(given) : given),
    z.int(message).min(1, message).max(most, message),
  );
}

const LOCAL_TIME =
  'firstHandover must be a local date and time with no zone, like 2027-03-15T09:00';

const localTime = z.string(LOCAL_TIME).transform((text, { issues }) => {
  const [, day = '', time = ''] = /^\s*([\d./-]+)[T\s]+(.*)$/is.exec(text) ?? [];
  const parts = [plainDate('').safeParse(day), timeOfDay('').safeParse(time)];
  if (parts.every(({ success }) => success)) return parts.map(({ data }) => data).join('T');
  issues.push({ code: 'custom', input: text, message: LOCAL_TIME });
  return z.NEVER;
});

const turns = {
  memberIds: z
    .array(id('Each of memberIds'), 'memberIds must be a list')
    .min(1, 'A rota needs at least one member')
    .max(ROTA.members, `A rota has at most ${ROTA.members} members`)
    .refine((ids) => new Set(ids).size === ids.length, 'A member can be in the rota only once'),
  timeZone,
  shiftDays: wholeNumber('The shift length in days', ROTA.shiftDays),
  escalateAfterMinutes: wholeNumber(
    'The wait in minutes',
    ROTA.escalateAfterMinutes.most,
  ).optional(),
};

/** `version`, if given, is the one that the editor saw, or 0 for a workspace with no rota. */
export const rotaSettings = z.object({
  ...turns,
  firstHandover: localTime,
  version: z.int('version must be a whole number').optional(),
});

export const rotaForm = z
  .object({ ...turns, day: plainDate('The first day'), time: timeOfDay('The handover') })
  .transform(({ day, time, ...settings }) => ({ ...settings, firstHandover: `${day}T${time}` }));

/** With or without seconds. In a query, an offset's + that was not escaped arrives as a space. */
export const moment = (label) =>
  z.preprocess(
    (given) =>
      typeof given === 'string'
        ? given
            .trim()
            .toUpperCase()
            .replace(/ (?=\d\d:\d\d$)/, '+')
            .replace(' ', 'T')
        : given,
    z.union(
      [z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 })],
      `${label} must be an ISO 8601 time with its zone, like 2027-03-15T09:00:00Z`,
    ),
  );

export const ENDS_BEFORE_IT_STARTS = 'An override must end after it starts';

export const newOverride = z
  .object({ id: id().optional(), userId: id('userId'), from: moment('from'), to: moment('to') })
  .refine(({ from, to }) => !(Date.parse(to) <= Date.parse(from)), ENDS_BEFORE_IT_STARTS);

export const overrideForm = z.object({
  userId: id('The person'),
  fromDay: plainDate('The first day'),
  fromTime: timeOfDay('The start'),
  toDay: plainDate('The last day'),
  toTime: timeOfDay('The end'),
});
