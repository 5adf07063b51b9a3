import { customersText } from './impact.js';
import { BLANK_ITEM } from './items.js';
import { LENGTHS } from './limits.js';
import { countCodePoints, cut, oneLine, plural } from './text.js';

const PRIORITY_FOR_SEVERITY = { critical: 'P0', error: 'P1', warning: 'P2', info: 'P3' };

// Of each fact, so that they always leave room for the message.
const FACT_LENGTH = 240;

function failingLine(event) {
  const frames = event?.exceptions?.flatMap((exception) => exception.frames) ?? [];
  const frame = frames.find(({ inApp }) => inApp) ?? frames[0];
  if (!frame) return [];
  const location = [frame.file, frame.line].filter(Boolean).join(':');
  const place = [frame.function, location].filter(Boolean).join(' in ');
  return [place && `Fails at: ${place}`, frame.code && `    ${frame.code.trim()}`];
}

function releases({ firstRelease, lastRelease, regressedAt, regressedRelease }) {
  const back = regressedAt && regressedRelease;
  const parts = [
    firstRelease && `first seen in ${firstRelease}`,
    back && `back in ${back}`,
    lastRelease && lastRelease !== (back || firstRelease) && `latest ${lastRelease}`,
  ].filter(Boolean);
  return parts.length > 0 && `Release: ${parts.join(', ')}`;
}

/** It names no customer, since a bug outlives the events and is read more widely. */
function describe(alert, event) {
  const impact = [
    alert.userCount > 0 && customersText(alert.userCount),
    plural(alert.eventCount, 'event'),
  ];
  const facts = [
    ...failingLine(event),
    alert.culprit && `Where: ${alert.culprit}`,
    releases(alert),
    `Impact so far: ${impact.filter(Boolean).join(', ')}`,
  ]
    .filter(Boolean)
    .map((fact) => cut(fact, FACT_LENGTH))
    .join('\n');
  const room = LENGTHS.description.max - countCodePoints(facts) - 2;
  return `${cut(alert.message, room)}\n\n${facts}`.trim();
}

/** A bug's fields, prefilled from an alert and its latest event, and valid whatever those hold. */
export function bugFromAlert(alert, event) {
  const name = oneLine(alert.title);
  const isTooShort = countCodePoints(name) < LENGTHS.title.min;
  return {
    ...BLANK_ITEM,
    title: isTooShort ? `Alert: ${name}` : cut(name, LENGTHS.title.max),
    description: describe(alert, event),
    priority: PRIORITY_FOR_SEVERITY[alert.severity],
    severity: alert.severity,
    environment: cut(alert.environment, LENGTHS.environment.max),
  };
}
