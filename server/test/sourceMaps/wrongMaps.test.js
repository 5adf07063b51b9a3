import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bundleOf, cartSource, minify, startBuildTeam } from './support.js';

const release = 'web@1.0.0';
const checkOut = (shop) => shop.checkOut({});

test('a rebuild of a release waits for its own map, and never takes the last build’s', async (t) => {
  const { upload, send, frames } = await startBuildTeam(t);
  const [last, rebuilt] = [0, 3].map((build) => minify(cartSource(build)));
  await upload(bundleOf(last), { version: release });

  await send(rebuilt.crash(checkOut, { release }));
  assert.equal((await frames())[0].debugId, rebuilt.debugId);
  assert.equal((await frames())[0].mapped, undefined);

  await upload(bundleOf(rebuilt), { version: release });
  const [top] = await frames();
  assert.deepEqual([top.function, top.file, top.line], ['total', 'src/cart.js', 4]);
});

test('a frame with a debug id takes its release’s map if that has none', async (t) => {
  const { upload, send, frames } = await startBuildTeam(t);
  const build = minify(cartSource());
  await upload(bundleOf({ ...build, debugId: undefined }), { version: release });

  await send(build.crash(checkOut, { release }));

  assert.equal((await frames())[0].function, 'total');
});

test('a stack that cannot be mapped holds up no other', async (t) => {
  const { server, upload, send } = await startBuildTeam(t);
  const { db } = server.ctx;
  const build = minify(cartSource());
  await send(build.crash(checkOut));
  await send(build.crash((shop) => shop.quote({})));
  const stacks = db.selectFrom('stacks').select('id').orderBy('id');
  const [damaged, ...others] = await stacks.execute();
  assert.equal(others.length, 1);
  await db
    .updateTable('stacks')
    .set({ body: Buffer.from('damaged') })
    .where('id', '=', damaged.id)
    .execute();

  await upload(bundleOf(build));

  assert.deepEqual(await stacks.where('awaitedMaps', 'is not', null).execute(), [damaged]);
});
