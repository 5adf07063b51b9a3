import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { createPreparer } from '../../services/ingest/preparer.js';
import { transact } from '../../services/transact.js';
import { startServer } from '../support/server.js';
import { eventually } from '../support/waiting.js';

const sent = (body) => ({ source: 'api', receivedAt: 1, bytes: Buffer.from(body) });

test('the storm’s thread prepares and refuses exactly as the main one does', async (t) => {
  const preparer = createPreparer({ log: console });
  t.after(preparer.stop);
  const event = sent('{"message": "Login failed, password=hunter2"}');
  const onMain = preparer.prepare(event, true);

  await eventually(() => assert.ok(preparer.prepare(event) instanceof Promise));

  assert.deepEqual(await preparer.prepare(event), onMain);
  await assert.rejects(preparer.prepare(sent('{}')), {
    status: 400,
    code: 'invalid',
    message: 'An event needs a "message"',
  });
});

test('when one parallel step fails, a slower one writes nothing afterwards', async (t) => {
  const { ctx } = await startServer(t);
  const insert = ({ db }, id) => db.insertInto('due_wipes').values({ id }).execute();
  let slow;

  await assert.rejects(
    transact(ctx, (tx) => {
      slow = sleep(100).then(() => insert(tx, 'late'));
      return Promise.all([insert(tx, 'twice'), insert(tx, 'twice'), insert(tx, 'after'), slow]);
    }),
  );

  await assert.rejects(slow, /transaction has ended/);
  assert.deepEqual(await ctx.db.selectFrom('due_wipes').selectAll().execute(), []);
});
