import { ALLOWANCES } from '../../../rules/allowances.js';
import { PUSH } from '../../../rules/push.js';
import { isWorse } from '../../../rules/severity.js';
import { newOrderedId } from '../../core/tokens.js';
import { insertRows } from '../../db/insertRows.js';
import { rowsWhereIn } from '../../db/rowsWhereIn.js';
import { countLines, FEED_WORDS } from '../delivery/feedNews.js';
import { addPushes, distinct } from '../delivery/outbox.js';

// A team channel is a feed: it hears all that is not muted, outside members' rules and their 10 minutes.

const CHANNELS_PER_BATCH = 20;
// More than a member's allowance, since each alert has three lines in its life.
const LINES_BEFORE_A_SUMMARY = 2 * PUSH.stormAllowance;

const hears = ({ workspaceId, minSeverity, projectIds }, alert) =>
  workspaceId === alert.workspaceId &&
  !isWorse(minSeverity, alert.severity) &&
  (projectIds.length === 0 || projectIds.includes(alert.projectId));

const unplanned = (rows, channelId) =>
  rows.where('channelId', '=', channelId).where('pushId', 'is', null);

const kindOf = ({ projectId, severity }) => projectId + severity;

/** Those of `news` that a channel's next summary has room for. One flood crowds out no other news. */
async function fitting({ db }, channel, news) {
  if (news.length === 0) return [];
  const waiting = await countLines(unplanned(db.selectFrom('feed_lines'), channel.id));
  const counts = new Map(waiting.map((group) => [kindOf(group), group.count]));
  return news.filter(({ alert }) => {
    const count = counts.get(kindOf(alert)) ?? 0;
    counts.set(kindOf(alert), count + 1);
    return count < ALLOWANCES.feedLines;
  });
}

/** Records, in the alerts' own transaction, which of their history's `entries` channels are owed. */
export async function recordFeedLines(tx, entries) {
  const news = entries
    // An extension's error began muted, so this is the first that the room hears of it.
    .map((entry) => (entry.kind === 'own_code' ? { ...entry, kind: 'new' } : entry))
    .filter(({ kind, alert }) => FEED_WORDS[kind] && alert.status !== 'muted');
  const workspaceIds = distinct(
    news.map(({ alert }) => alert),
    'workspaceId',
  );
  const stored = await rowsWhereIn(
    tx.db.selectFrom('team_channels').selectAll(),
    'workspaceId',
    workspaceIds,
  );
  const rows = [];
  for (const row of stored) {
    const channel = { ...row, projectIds: JSON.parse(row.projectIds) };
    const heard = news.filter(({ alert }) => hears(channel, alert));
    for (const { alert, kind, actorId, at } of await fitting(tx, channel, heard)) {
      const { id: alertId, projectId, version } = alert;
      rows.push({
        id: newOrderedId(),
        channelId: channel.id,
        projectId,
        alertId,
        kind,
        actorId,
        at,
        version,
      });
    }
  }
  await insertRows(tx.db, 'feed_lines', rows);
  if (rows.length > 0) tx.wake('push');
}

const readRecent = ({ db, clock }, { id }) =>
  db
    .selectFrom('push_deliveries')
    .innerJoin('pushes', 'pushes.id', 'pushId')
    .select(['bundle', 'state', 'attempts', 'pushes.createdAt'])
    .where('destinationId', '=', id)
    .where('kind', '=', 'feed')
    .where((eb) =>
      eb('pushes.createdAt', '>', clock.now() - PUSH.stormPeriod).or('state', '=', 'waiting'),
    )
    .execute();

/** Lines go one by one within the allowance. The rest wait a minute, and then go as one summary. */
async function planFeed(tx, channel) {
  const { db } = tx;
  const now = tx.clock.now();
  const pause = (pausedUntil) =>
    db.updateTable('team_channels').set({ pausedUntil }).where('id', '=', channel.id).execute();
  const push = (lines, bundle) => {
    const id = newOrderedId();
    const destinations = [channel];
    return Promise.all([
      addPushes(
        tx,
        [{ id, kind: 'feed', bundle, workspaceId: channel.workspaceId, destinations }],
        now,
      ),
      lines.set({ pushId: id }).execute(),
    ]);
  };
  const recent = await readRecent(tx, channel);
  // While it is down, lines gather into one summary in place of a backlog.
  const isDown = recent.some(({ state, attempts }) => state === 'waiting' && attempts > 0);
  if (isDown) return pause(now + PUSH.retry.first);
  const summary = recent.find(({ bundle }) => bundle);
  if (summary && summary.createdAt + PUSH.stormPeriod > now)
    return pause(summary.createdAt + PUSH.stormPeriod);

  const room = Math.max(0, LINES_BEFORE_A_SUMMARY - recent.length);
  const lines = await unplanned(db.selectFrom('feed_lines'), channel.id)
    .select(['id', 'at'])
    .orderBy('at')
    .orderBy('version')
    .limit(room + 1)
    .execute();
  const hasWaited = lines[0]?.at < channel.pausedUntil;
  if (hasWaited && lines.length > 1)
    return push(unplanned(db.updateTable('feed_lines'), channel.id), 'storm');
  for (const { id } of lines.slice(0, room))
    await push(db.updateTable('feed_lines').where('id', '=', id), null);
  if (lines.length > room) await pause(now + PUSH.stormPeriod);
}

/** Selects the team channels that have lines to post now. */
export const channelsWithNews = ({ db, clock }) =>
  db
    .selectFrom('team_channels')
    .selectAll()
    .where('pausedUntil', '<=', clock.now())
    .where(({ exists, ref }) =>
      exists(unplanned(db.selectFrom('feed_lines'), ref('team_channels.id')).select('alertId')),
    );

/** Makes pushes of team channels' lines, with the outbox locked. Resolves to how many channels had any. */
export async function planFeeds(tx) {
  const channels = await channelsWithNews(tx).limit(CHANNELS_PER_BATCH).execute();
  for (const channel of channels) await planFeed(tx, channel);
  return channels.length;
}
