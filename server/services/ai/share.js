import { sql } from 'kysely';
import { AI_TIMEOUT } from '../../../rules/ai.js';
import { ALLOWANCES } from '../../../rules/allowances.js';
import { plural } from '../../../rules/text.js';
import { DAY, floorTo, HOUR, SECOND } from '../../../rules/time.js';
import { tooFast } from '../../core/errors.js';

// A local model answers one request at a time, so one user's queue would time out everyone else's.
const MAX_DRAFTS_AT_ONCE = 2;

const underWay = new Set();

async function spendDraft({ db, clock }, userId) {
  const today = floorTo(clock.now(), DAY);
  const { drafts } = await db
    .updateTable('users')
    .set({
      draftDay: today,
      drafts: sql`case when "draftDay" = ${today} then drafts + 1 else 1 end`,
    })
    .where('id', '=', userId)
    .returning('drafts')
    .executeTakeFirstOrThrow();
  if (drafts <= ALLOWANCES.draftsADay) return;
  const wait = today + DAY - clock.now();
  const hours = plural(Math.ceil(wait / HOUR), 'hour');
  throw tooFast(
    `You have used today’s ${ALLOWANCES.draftsADay} drafts. Fill in manually, or try again in ${hours}`,
    wait / SECOND,
  );
}

/** Runs `work`, unless the user already has their share of drafts, under way or for the day. */
export async function withinShare(ctx, userId, work) {
  if ([...underWay].filter((draft) => draft.userId === userId).length >= MAX_DRAFTS_AT_ONCE) {
    throw tooFast('Wait for your other drafts to finish', AI_TIMEOUT / SECOND);
  }
  const draft = { userId };
  underWay.add(draft);
  try {
    if (ctx.settings.aiUrl) await spendDraft(ctx, userId);
    return await work();
  } finally {
    underWay.delete(draft);
  }
}
