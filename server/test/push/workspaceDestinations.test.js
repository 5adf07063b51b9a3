import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { newWebhookSecret } from '../../channels/webhook.js';
import { addPushes } from '../../services/delivery/outbox.js';
import { startPushTeam, startReceiver, titlesOf } from './support.js';

test('the outbox delivers to a destination that a workspace owns, which goes with it', async (t) => {
  const { server, owner, path, workspace, settle } = await startPushTeam(t);
  const { ctx } = server;
  const receiver = await startReceiver(t);
  const workspaceId = workspace.id;
  const destination = { id: randomUUID(), workspaceId, kind: 'webhook', address: receiver.url };
  await ctx.db
    .insertInto('push_destinations')
    .values({ ...destination, secret: newWebhookSecret(), createdAt: 0, confirmedAt: 0 })
    .execute();

  await addPushes(ctx, [{ kind: 'test', workspaceId, destinations: [destination] }]);
  await settle();
  assert.deepEqual(titlesOf(receiver), ['Test push from Watchpost']);

  await owner.delete(path);
  await server.runJob('purge');
  assert.deepEqual(await ctx.db.selectFrom('push_destinations').selectAll().execute(), []);
});
