import { format } from 'date-fns/format';

export const formatShiftTime = (time) => format(time, 'EEE d MMM, HH:mm');

export const formatUntil = (time) =>
  time ? `Until ${formatShiftTime(time)}` : 'With no handover ahead';

export const formatShift = ({ from, to }, now) =>
  from <= now
    ? formatUntil(to)
    : `${formatShiftTime(from)} – ${to ? formatShiftTime(to) : 'no end'}`;
