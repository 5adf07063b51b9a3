import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { DEFAULT_PREFERENCES } from '../../../rules/push.js';
import { SEVERITIES } from '../../../rules/severity.js';
import { CHANNELS_PER_WORKSPACE, TEAM_CHANNEL_KINDS } from '../../../rules/teamChannels.js';
import { newWebhookSecret } from '../../channels/webhook.js';
import { conflict, invalid, notFound } from '../../core/errors.js';
import { wipeSoon } from '../../db/wipeSoon.js';
import { lockOutbox } from '../delivery/outbox.js';
import { announceDestinations, readDestinations } from '../delivery/recipients.js';
import { destinationView } from '../delivery/views.js';
import { lockAsOwner } from '../scope/locks.js';
import { listProjects } from '../scope/projects.js';
import { storedJson } from '../views.js';

export const teamChannelView = destinationView.omit({ isThisDevice: true }).extend({
  kind: z.enum(TEAM_CHANNEL_KINDS),
  minSeverity: z.enum(SEVERITIES),
  projectIds: storedJson,
});

/** Each is named by its host alone, since whoever has the whole address can post to the room. */
export async function listTeamChannels(ctx, workspaceId) {
  const hearing = await ctx.db
    .selectFrom('team_channels')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .execute();
  return (await readDestinations(ctx, [workspaceId])).map(({ secret: _secret, ...channel }) => ({
    ...channel,
    ...hearing.find(({ id }) => id === channel.id),
    name: new URL(channel.address).host,
  }));
}

export async function readTeamChannel(ctx, { workspaceId, id }) {
  const channel = (await listTeamChannels(ctx, workspaceId)).find((one) => one.id === id);
  if (!channel) throw notFound('That channel');
  return channel;
}

async function hearingColumns(tx, workspaceId, { minSeverity, projectIds }) {
  const own = (await listProjects(tx, workspaceId)).map(({ id }) => id);
  const foreign = projectIds?.find((id) => !own.includes(id));
  if (foreign) throw invalid(`${foreign} is not a project of this workspace`);
  return {
    ...(minSeverity && { minSeverity }),
    ...(projectIds !== undefined && { projectIds: JSON.stringify(projectIds ?? []) }),
  };
}

export async function addTeamChannel(tx, call, { id = randomUUID(), kind, url, ...hearing }) {
  const { workspaceId } = call;
  const now = tx.clock.now();
  await lockAsOwner(tx, call);
  const channels = await listTeamChannels(tx, workspaceId);
  if (channels.some(({ address }) => address === url))
    throw conflict('The workspace has that channel already');
  if (channels.length >= CHANNELS_PER_WORKSPACE) {
    throw conflict(
      `A workspace can have at most ${CHANNELS_PER_WORKSPACE} channels. Remove one first`,
    );
  }
  const secret = kind === 'webhook' ? newWebhookSecret() : undefined;
  await tx.db
    .insertInto('push_destinations')
    .values({ id, workspaceId, kind, address: url, secret, createdAt: now, confirmedAt: now })
    .execute();
  const usual = { minSeverity: DEFAULT_PREFERENCES.minSeverity, projectIds: '[]', pausedUntil: 0 };
  await tx.db
    .insertInto('team_channels')
    .values({ id, workspaceId, ...usual, ...(await hearingColumns(tx, workspaceId, hearing)) })
    .execute();
  announceDestinations(tx, { workspaceId });
  return { id, secret };
}

export async function changeTeamChannel(tx, { workspaceId, id }, hearing) {
  const changes = await hearingColumns(tx, workspaceId, hearing);
  await tx.db
    .updateTable('team_channels')
    .set({ id, ...changes })
    .where('id', '=', id)
    .execute();
  announceDestinations(tx, { workspaceId });
}

export async function removeTeamChannel(tx, { workspaceId, id }) {
  await lockOutbox(tx);
  await tx.db.deleteFrom('feed_lines').where('channelId', '=', id).execute();
  for (const table of ['team_channels', 'push_destinations'])
    await tx.db.deleteFrom(table).where('id', '=', id).execute();
  await wipeSoon(tx);
  announceDestinations(tx, { workspaceId });
}
