import { formatISO } from 'date-fns/formatISO';

/** The date on this device's calendar, as YYYY-MM-DD. */
export const localDay = (time = Date.now()) => formatISO(time, { representation: 'date' });
