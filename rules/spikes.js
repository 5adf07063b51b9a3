import { sum } from 'es-toolkit/math/sum';
import { pick } from 'es-toolkit/object/pick';
import { DAY, floorTo, HOUR, MINUTE, SECOND } from './time.js';

export const SPIKE = {
  window: 5 * MINUTE,
  fewest: 50,
  factor: 10,
  minimumAge: 10 * MINUTE,
  // A burst ends after this long below half of what began it, so that a wobble is one spell.
  calm: 10 * MINUTE,
  history: 7 * DAY,
};

const SLOT = 20 * SECOND;
const SLOTS = SPIKE.window / SLOT;
const FEWEST_HOURS = 4;
// Room for a change of daylight saving time, and for a job that starts a little late.
const SAME_TIME_OF_DAY = 75 * MINUTE;
const SAME_SIZE = { peak: 2, events: 3 };
// Bursts are an alert's habit after 3 in a day, or in 5 of a day's 8 parts over a week.
const HABIT = { inADay: 3, partsOfDay: 5, part: 3 * HOUR };
const REMEMBERED_BURSTS = 48;

// An alert's `pace` is JSON: the number of its latest 20-second slot, then the events of that slot
// and of those before it. It is stored by the statement that counts events, and so costs no other.

function slotsAt(pace, now) {
  if (!pace) return [];
  const [slot, ...counts] = JSON.parse(pace);
  const passed = Math.min(SLOTS, Math.max(0, Math.floor(now / SLOT) - slot));
  return passed === 0 ? counts : [...Array(passed).fill(0), ...counts].slice(0, SLOTS);
}

/** The events of the last five minutes. */
export const recentCount = (pace, now) => sum(slotsAt(pace, now));

/** A `pace` with some more events, and its `count`. */
export function addToPace(pace, now, events) {
  const slots = slotsAt(pace, now);
  slots[0] = (slots[0] ?? 0) + events;
  while (slots.at(-1) === 0) slots.pop();
  return { pace: JSON.stringify([Math.floor(now / SLOT), ...slots]), count: sum(slots) };
}

const quantile = (values, share) =>
  [...values].sort((a, b) => a - b)[Math.ceil(values.length * share) - 1];

// A `watch` is what is known of an alert that has been busy: its `usual` count as of `usualAt`, the
// `burst` under way, the `past` ones as `[start, peak, events]`, and how many events were `inSpikes`.

/**
 * An alert's usual events in five minutes, given `countOfHour(start)`. Ranks, unlike a mean, are
 * moved neither by its earlier spikes nor by its quiet nights.
 */
export function usualCount({ firstSeen, eventCount, count, watch }, countOfHour, now) {
  const before = now - SPIKE.window;
  const from = Math.max(firstSeen, now - SPIKE.history);
  const hours = [];
  for (let hour = floorTo(before, HOUR) - HOUR; hour >= from; hour -= HOUR)
    hours.push(countOfHour(hour));
  if (hours.length < FEWEST_HOURS) {
    const ordinary = Math.max(0, eventCount - count - (watch.inSpikes ?? 0));
    return (ordinary * SPIKE.window) / (before - firstSeen);
  }
  return (Math.max(quantile(hours, 0.75), quantile(hours.slice(0, 24), 0.5)) * SPIKE.window) / HOUR;
}

/** Whether `usualCount` is due again. A young alert's changes quickly, but not under a spike. */
export function needsUsual({ firstSeen, watch: { usualAt, burst } }, now) {
  const age = now - firstSeen;
  if (age <= SPIKE.minimumAge) return false;
  const isInSpike = burst?.isSpike && now - burst.busyAt <= SPIKE.calm;
  return !usualAt || Math.abs(now - usualAt) >= (isInSpike ? HOUR : Math.min(HOUR, age / 10));
}

/** Whether bursts of this size came at this time yesterday or on other days, or come at all hours. */
function isExpected(burst, past) {
  const ages = past
    .filter(([, peak]) => burst.peak <= SAME_SIZE.peak * peak)
    .filter(([, , events]) => burst.events <= SAME_SIZE.events * events)
    .map(([start]) => burst.at - start);
  const daysAgo = ages
    .filter((age) => Math.abs(age - Math.round(age / DAY) * DAY) <= SAME_TIME_OF_DAY)
    .map((age) => Math.round(age / DAY))
    .filter(Boolean);
  const isScheduled = daysAgo.includes(1) || daysAgo.includes(7) || new Set(daysAgo).size > 1;
  const partsOfDay = new Set(ages.map((age) => floorTo(age % DAY, HABIT.part)));
  const inADay = ages.filter((age) => age < DAY);
  return isScheduled || inADay.length >= HABIT.inADay || partsOfDay.size >= HABIT.partsOfDay;
}

/** It leaves out `usualAt`, since the usual count may have been read with this burst in it. */
function afterBurst({ usual, burst, past = [], inSpikes = 0 }, count, now) {
  const kept = past.filter(([start]) => now - start < SPIKE.history + DAY);
  // One that merely became the usual rate has not passed, and its events are ordinary.
  const hasPassed = burst.isSpike && (count < burst.peak / 4 || now - burst.busyAt > HOUR);
  return {
    usual,
    past: [...kept, [burst.at, burst.peak, burst.events]].slice(-REMEMBERED_BURSTS),
    inSpikes: inSpikes + (hasPassed ? burst.events : 0),
  };
}

/**
 * Looks at an alert that has had `count` events in five minutes. Returns its `watch` from now on,
 * and whether a spike `begins`. The alert is spiking for as long as `watch.burst.isSpike`.
 */
export function followBursts({ firstSeen, eventCount, count, watch: before }, now) {
  const isOver = before.burst && now - before.burst.busyAt > SPIKE.calm;
  const watch = isOver ? afterBurst(before, count, now) : before;
  const bar = Math.max(SPIKE.fewest, SPIKE.factor * (watch.usual ?? 0));
  if (count < (watch.burst ? bar / 2 : bar)) return { watch, begins: false };

  const { at = now, from = eventCount - count, peak = 0, isSpike = false } = watch.burst ?? {};
  const burst = { at, from, events: eventCount - from, peak: Math.max(peak, count), busyAt: now };
  const isOldEnough = now - firstSeen > SPIKE.minimumAge;
  const begins = !isSpike && isOldEnough && count >= bar && !isExpected(burst, watch.past ?? []);
  return { watch: { ...watch, burst: { ...burst, isSpike: isSpike || begins } }, begins };
}

/** What some merged alerts know together. Their usual count is the sum's, and is read again. */
export function mergeWatches(alerts) {
  const watches = alerts.map(({ spikeWatch }) => JSON.parse(spikeWatch ?? '{}'));
  const lead = alerts.find(({ spikingSince }) => spikingSince) ?? alerts[0];
  const past = watches.flatMap((watch) => watch.past ?? []).sort(([a], [b]) => a - b);
  const { burst } = watches[alerts.indexOf(lead)];
  return {
    ...pick(lead, ['busySince', 'spikingSince', 'spikeCount', 'spikeUsual']),
    spikeWatch: JSON.stringify({ burst, past: past.slice(-REMEMBERED_BURSTS) }),
  };
}

/** Such as "480 in 5 min, usually 2". */
export function spikeFigures({ spikeCount, spikeUsual }) {
  const usual = spikeUsual > 0 ? spikeUsual.toLocaleString('en') : 'under 1';
  return `${spikeCount.toLocaleString('en')} in 5 min, usually ${usual}`;
}
