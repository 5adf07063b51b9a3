import * as z from 'zod';
import { choice, clearable, id, line, timeZone } from './fields.js';
import { LENGTHS } from './limits.js';
import { SEVERITIES } from './severity.js';
import { DAY, HOUR, MINUTE, SECOND } from './time.js';

export const PUSH = {
  // At most one push per alert and member in this time. Reminders keep the same pace.
  window: 10 * MINUTE,
  reminders: 3,
  // Pushes to a member in `stormPeriod` before the rest travel together.
  stormAllowance: 5,
  stormPeriod: MINUTE,
  // A project's alerts of one severity in `stormPeriod` before the rest are paged as one flood.
  floodFrom: 50,
  maxBytes: 4000,
  sendTimeout: 10 * SECOND,
  retry: { first: 2 * SECOND, longest: 5 * MINUTE, giveUpAfter: DAY },
  buttonLifetime: DAY,
  // How long after a push its notification is still replaced when the alert is answered.
  replaceableFor: DAY,
  logRetention: 30 * DAY,
  channelsPerMember: 20,
  // Both send at a member's request, to an address of their choosing.
  tests: { count: 5, period: MINUTE },
  confirmations: { count: 5, period: HOUR },
};

export const DEFAULT_PREFERENCES = {
  minSeverity: 'error',
  quietStart: null,
  quietEnd: null,
  timeZone: 'UTC',
  reminders: true,
};

export const CHANNEL_KINDS = ['ntfy', 'webhook', 'email'];

/** Reads 7, 7:30, 0730, 7.30, 07:30:00, 24:00 and 7:30 pm as HH:mm. Other text is left as it is. */
function tidyTimeOfDay(text) {
  const match = /^(\d{1,2})(?:[:.h]?(\d\d))?(?::00)?\s*(?:([ap])\.?m\.?)?$/i.exec(text.trim());
  if (!match) return text;
  const [, given, minutes = '00', half] = match;
  if (half && Number(given) > 12) return text;
  const hours = half ? (given % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : Number(given);
  return `${String(hours).padStart(2, '0')}:${minutes}`.replace('24:00', '00:00');
}

export function timeOfDay(label) {
  const message = `${label} must be a time such as 22:00`;
  return z
    .string(message)
    .overwrite(tidyTimeOfDay)
    .regex(/^([01]\d|2[0-3]):[0-5]\d$/, message);
}

export const EMPTY_QUIET_HOURS = 'Quiet hours must end at another time than they start';

export const quietHours = z
  .object({ quietStart: timeOfDay('The start'), quietEnd: timeOfDay('The end'), timeZone })
  .refine(({ quietStart, quietEnd }) => quietStart !== quietEnd, {
    message: EMPTY_QUIET_HOURS,
    path: ['quietEnd'],
  });

export const preferenceChanges = z.object({
  minSeverity: choice('minSeverity', SEVERITIES).optional(),
  quietStart: clearable(timeOfDay('quietStart')),
  quietEnd: clearable(timeOfDay('quietEnd')),
  timeZone: timeZone.optional(),
  reminders: z.boolean('reminders must be true or false').optional(),
});

export const optOutChanges = z.object({
  skippedProjectIds: z.array(id('A project id')).max(1000).optional(),
  skippedEnvironments: z.array(line('An environment', LENGTHS.environment)).max(200).optional(),
});

export function webAddress(example) {
  const message = `The address must look like ${example}`;
  return z
    .url({ protocol: /^https?$/, normalize: true, error: message, abort: true })
    .max(2000, 'The address must be at most 2000 characters');
}

const NTFY_EXAMPLE = 'https://ntfy.example.com/topic';

const NEW_CHANNELS = {
  ntfy: z.object({
    kind: z.literal('ntfy'),
    url: webAddress(NTFY_EXAMPLE).refine(
      (url) => /\/[\w-]{1,64}\/?$/.test(new URL(url).pathname),
      `The address must end in a topic of letters, digits, - and _, like ${NTFY_EXAMPLE}`,
    ),
    accessToken: clearable(
      z
        .string()
        .trim()
        .regex(/^[!-~]{1,200}$/, 'An access token looks like tk_ and 29 letters or digits'),
    ),
  }),
  webhook: z.object({ kind: z.literal('webhook'), url: webAddress('https://example.com/hook') }),
  email: z.object({
    kind: z.literal('email'),
    address: z
      .string('Give an e-mail address')
      .trim()
      .toLowerCase()
      .max(254, 'The address must be at most 254 characters')
      .regex(z.regexes.html5Email, 'The address must look like you@example.com'),
  }),
};

const tidyKind = (body) =>
  typeof body?.kind === 'string'
    ? { ...body, kind: body.kind.toLowerCase().replace(/[\s-]/g, '') }
    : body;

export const newChannel = z.preprocess(
  tidyKind,
  z.discriminatedUnion(
    'kind',
    Object.values(NEW_CHANNELS).map((channel) => channel.extend({ id: id().optional() })),
    `kind must be one of ${CHANNEL_KINDS.join(', ')}`,
  ),
);

export const confirmationCode = z.object({
  code: z
    .string('Give the code from the e-mail')
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(/^\d{8}$/, 'The code has 8 digits'),
});

/**
 * When destinations can reach their member: `always` by a channel, `whileOpen` by a device alone,
 * or `never`. One whose last try failed does not count.
 */
export function reachOf(destinations) {
  const working = destinations.filter(({ status }) => status === 'ready');
  if (working.some(({ kind }) => kind !== 'device')) return 'always';
  return working.length > 0 ? 'whileOpen' : 'never';
}

/**
 * The same, as people are told it: `untried` while nothing has yet arrived by any channel that
 * counts. Pages do go to such a channel.
 */
export function provenReachOf(destinations) {
  const proven = destinations.filter(
    ({ kind, lastSuccessAt }) => kind === 'device' || lastSuccessAt,
  );
  const reach = reachOf(destinations);
  return reach === reachOf(proven) ? reach : 'untried';
}

/** Whether a member has switched off every one of a workspace's projects. */
export const skipsAll = (projectIds, skippedProjectIds) =>
  projectIds.length > 0 && projectIds.every((one) => skippedProjectIds.includes(one));
