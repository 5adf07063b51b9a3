import { AI_TIMEOUT } from '../../../rules/ai.js';
import { SECOND } from '../../../rules/time.js';
import { tooFast } from '../../core/errors.js';

// A local model answers one request at a time, so one user's queue would time out everyone else's.
const MAX_DRAFTS_AT_ONCE = 2;

const underWay = new Set();

/** Runs `work`, unless the user already has their share of drafts under way. */
export async function withinShare(userId, work) {
  if ([...underWay].filter((draft) => draft.userId === userId).length >= MAX_DRAFTS_AT_ONCE) {
    throw tooFast('Wait for your other drafts to finish', AI_TIMEOUT / SECOND);
  }
  const draft = { userId };
  underWay.add(draft);
  try {
    return await work();
  } finally {
    underWay.delete(draft);
  }
}
