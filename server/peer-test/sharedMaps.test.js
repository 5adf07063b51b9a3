import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { test } from 'node:test';
import {
  bundleOf,
  cartSource,
  minify,
  ORGANIZATION,
  sendChunk,
  startBuildTeam,
} from '../test/sourceMaps/support.js';
import { startServer } from '../test/support/server.js';
import { eventually } from '../test/support/waiting.js';

test('a map whose chunks reach one server is assembled by another, and applied by both', async (t) => {
  const { server, tool, ingestKey, send, alerts, eventsOf } = await startBuildTeam(t);
  const other = await startServer(t, { env: server.env });
  const build = minify(cartSource());
  const crash = (quantity) => build.crash((shop) => shop.checkOut({}), { tags: { quantity } });
  const archive = bundleOf(build);
  const checksum = hash('sha1', archive);
  await send(crash(1));

  await sendChunk(server.url, tool.token, archive);
  await other
    .client(tool.token)
    .post(`${ORGANIZATION}/artifactbundle/assemble/`, { checksum, chunks: [checksum] });
  await other.client(ingestKey).post('/api/1/store/', crash(2));
  await other.stop();

  await eventually(async () => {
    await send(crash(3));
    const [alert, ...others] = await alerts();
    assert.deepEqual(others, []);
    assert.equal((await eventsOf(alert.id))[0].exceptions[0].frames[0].file, 'src/cart.js');
  });
});
