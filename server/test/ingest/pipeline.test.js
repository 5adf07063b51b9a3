import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { isDuplicateKey } from '../../db/failures.js';
import { insertRows } from '../../db/insertRows.js';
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

  // Sent together, so that a refusal shares its message with events that pass.
  const [first, refused, ...others] = [event, sent('{}'), ...Array(20).fill(event)].map((each) =>
    preparer.prepare(each),
  );
  await assert.rejects(refused, {
    status: 400,
    code: 'invalid',
    message: 'An event needs a "message"',
  });
  assert.deepEqual(await Promise.all([first, ...others]), Array(21).fill(onMain));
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

test('a write that was not waited for still fails its transaction, with its own error', async (t) => {
  const { ctx } = await startServer(t);
  const insert = ({ db }, id) => insertRows(db, 'due_wipes', [{ id }]);
  const read = ({ db }) => db.selectFrom('due_wipes').select('id').execute();
  const effects = [];

  for (const lastStep of [() => {}, (tx) => insert(tx, 'after'), read]) {
    const failing = transact(ctx, async (tx) => {
      tx.afterCommit(() => effects.push('announced'));
      for (const id of ['before', 'twice', 'twice']) await insert(tx, id);
      await lastStep(tx);
    });
    await assert.rejects(failing, isDuplicateKey);
  }

  assert.deepEqual(effects, []);
  await transact(ctx, (tx) => insert(tx, 'later'));
  assert.deepEqual(await read(ctx), [{ id: 'later' }]);
});
