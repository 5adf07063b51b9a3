import { tzOffset } from '@date-fns/tz';
import { memoize } from 'es-toolkit/function/memoize';
import { invert } from 'es-toolkit/object/invert';
import { MINUTE } from './time.js';

/** JavaScript engines list these zones under names that their cities have since changed. */
export const NAMES_TODAY = {
  'Africa/Asmera': 'Africa/Asmara',
  'America/Coral_Harbour': 'America/Atikokan',
  'America/Godthab': 'America/Nuuk',
  'Asia/Calcutta': 'Asia/Kolkata',
  'Asia/Katmandu': 'Asia/Kathmandu',
  'Asia/Rangoon': 'Asia/Yangon',
  'Asia/Saigon': 'Asia/Ho_Chi_Minh',
  'Atlantic/Faeroe': 'Atlantic/Faroe',
  'Europe/Kiev': 'Europe/Kyiv',
  'Pacific/Enderbury': 'Pacific/Kanton',
  'Pacific/Ponape': 'Pacific/Pohnpei',
  'Pacific/Truk': 'Pacific/Chuuk',
};

const OTHER_NAMES = new Map(
  Object.entries({ ...NAMES_TODAY, ...invert(NAMES_TODAY), 'Etc/UTC': 'UTC' }),
);

function isListed(name) {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

/** A phone knows a zone by one of its names at best, and not at all if it is newer than the phone. */
const nameHere = (zone) => [zone, OTHER_NAMES.get(zone)].find((name) => name && isListed(name));

/** Whether this device can tell the time in a zone. Ask before using one that was saved elsewhere. */
export const isTimeZone = (zone) => Boolean(nameHere(zone));

const rememberedName = memoize(nameHere);

/** How many milliseconds a zone's clocks are ahead of UTC at a moment. */
export function offsetAt(zone, time) {
  const name = rememberedName(zone);
  // `tzOffset` would answer NaN, from which a rota names its first member for ever.
  if (!name) throw new RangeError(`This device does not know the time zone ${zone}`);
  return tzOffset(name, new Date(time)) * MINUTE;
}
