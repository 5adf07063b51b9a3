import { DAY } from './time.js';
import { offsetAt } from './zones.js';

// A rota is `{memberIds, timeZone, firstHandover, shiftDays, overrides}`. An override is
// `{userId, from, to}`, and of two that overlap the later in the list holds. Times are milliseconds.

const asWallClock = (localTime) => Date.parse(`${localTime}:00Z`);
const asLocalTime = (wallClock) => new Date(wallClock).toISOString().slice(0, 16);

/** A time that the clocks show twice is the first, and one that they skip moves on with them. */
function instantOf(wallClock, timeZone) {
  const offsets = [-DAY, DAY].map((away) => offsetAt(timeZone, wallClock + away));
  const real = offsets.find((offset) => offsetAt(timeZone, wallClock - offset) === offset);
  return wallClock - (real ?? offsets[0]);
}

const wallClockOf = (rota, turn) => asWallClock(rota.firstHandover) + turn * rota.shiftDays * DAY;
const startOf = (rota, turn) => instantOf(wallClockOf(rota, turn), rota.timeZone);

/** The number of the turn that a moment falls in. Those before the first handover are negative. */
function turnAt(rota, at) {
  let turn = Math.floor((at - startOf(rota, 0)) / (rota.shiftDays * DAY));
  while (startOf(rota, turn) > at) turn -= 1;
  while (startOf(rota, turn + 1) <= at) turn += 1;
  return turn;
}

function membersFrom({ memberIds }, turn) {
  const place = turn % memberIds.length;
  return [...memberIds.slice(place), ...memberIds.slice(0, place)];
}

export const nextHandover = (rota, at) => startOf(rota, turnAt(rota, at) + 1);

/** Who holds a moment, and `to` when, at the least. */
function stretchAt(rota, at) {
  const turn = turnAt(rota, at);
  const override = rota.overrides.findLast(({ from, to }) => from <= at && at < to);
  const edges = rota.overrides.flatMap(({ from, to }) => [from, to]).filter((edge) => edge > at);
  return {
    userId: override?.userId ?? membersFrom(rota, turn)[0],
    to: Math.min(startOf(rota, turn + 1), ...edges),
  };
}

/** Who is on call at a moment, as `{userId, until}`. `until` is null if nobody ever takes over. */
export function onCallAt(rota, at) {
  const lastEdge = Math.max(at, ...rota.overrides.map(({ to }) => to));
  const { userId, to } = stretchAt(rota, at);
  let until = to;
  while (stretchAt(rota, until).userId === userId) {
    if (rota.memberIds.length === 1 && until >= lastEdge) return { userId, until: null };
    until = stretchAt(rota, until).to;
  }
  return { userId, until };
}

/** The shifts that cover a span, as `{userId, from, to}`. The first is cut to begin with the span. */
export function shiftsBetween(rota, start, end) {
  const shifts = [];
  for (let from = start; from !== null && from < end; from = shifts.at(-1).to) {
    const { userId, until } = onCallAt(rota, from);
    shifts.push({ userId, from, to: until });
  }
  return shifts;
}

/** The person on call, then the others in turn. Whoever's own turn is being covered comes last. */
export function pagingOrder(rota, at) {
  const [holder, ...others] = membersFrom(rota, turnAt(rota, at));
  return [...new Set([stretchAt(rota, at).userId, ...others, holder])];
}

/** The same turns, told from the one in progress, so that a change of members leaves it as it is. */
export function fromCurrentTurn(rota, at) {
  const turn = turnAt(rota, at);
  const firstHandover = asLocalTime(wallClockOf(rota, turn));
  return { ...rota, memberIds: membersFrom(rota, turn), firstHandover };
}

/**
 * An edited rota. Whoever's turn it is stays until its next handover, unless they were taken out.
 * That is an override which `isKept`, and which gives way to any that a member made.
 */
export function afterEdit(before, edit, at) {
  const [kept, made] = [true, false].map((wanted) =>
    before.overrides.filter(({ isKept }) => Boolean(isKept) === wanted),
  );
  const { userId } = stretchAt({ ...before, overrides: kept }, at);
  const stays =
    edit.memberIds.includes(userId) && membersFrom(edit, turnAt(edit, at))[0] !== userId;
  const keeping = { userId, from: at, to: nextHandover(edit, at), isKept: true };
  return { ...before, ...edit, overrides: stays ? [keeping, ...made] : made };
}

/** The date and time that the clocks of a zone show, as YYYY-MM-DDTHH:mm. */
export const localTimeOf = (at, timeZone) => asLocalTime(at + offsetAt(timeZone, at));

export const momentOf = (localTime, timeZone) => instantOf(asWallClock(localTime), timeZone);
