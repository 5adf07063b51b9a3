import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BlockedAddress, createOutbound, isPublicAddress } from '../../core/outbound.js';
import { answering, startSite } from './support.js';

// Judged as text: nothing connects to any of these.
const NOT_PUBLIC = `0.0.0.0 10.1.2.3 100.64.0.1 127.0.0.1 169.254.1.1 172.16.0.1 172.31.255.255
  192.0.0.8 192.168.1.1 198.18.0.1 224.0.0.1 240.0.0.1 255.255.255.255 :: ::1 ::ffff:10.0.0.1
  ::ffff:7f00:1 ::7f00:1 64:ff9b::a00:1 2002:a00:1:: 2001::1 fc00::1 fd12::1 fe80::1 fec0::1 ff02::1`;
const PUBLIC = '11.0.0.1 172.32.0.1 100.128.0.1 ::ffff:11.0.0.1 2a00:1::1';

test('only ordinary internet addresses are public', () => {
  assert.deepEqual(NOT_PUBLIC.split(/\s+/).filter(isPublicAddress), []);
  assert.deepEqual(PUBLIC.split(' ').filter(isPublicAddress), PUBLIC.split(' '));
});

test('loopback is blocked under every spelling, before any request', async (t) => {
  const site = await startSite(t);
  for (const host of ['127.0.0.1', 'localhost', '2130706433', '0x7f.1', '[::ffff:127.0.0.1]']) {
    await assert.rejects(
      createOutbound([]).request(`http://${host}:${site.port}/`),
      BlockedAddress,
    );
  }
  assert.deepEqual(site.requests, []);
});

test('the operator can allow a name or an address, for one port or all', async (t) => {
  const { port } = await startSite(t);
  for (const entry of ['LocalHost', '127.0.0.1', `localhost:${port}`, `127.0.0.1:${port}`]) {
    const answer = await createOutbound([entry]).request(`http://localhost:${port}/`);
    assert.deepEqual(answer, { status: 200, ok: true });
  }
});

test('every hop of a redirect is judged, and only a GET follows one', async (t) => {
  const inner = await startSite(t);
  const outer = await startSite(
    t,
    answering(307, { location: `http://localhost:${inner.port}/in` }),
  );
  const outerOnly = createOutbound([`127.0.0.1:${outer.port}`]);
  const both = createOutbound(['127.0.0.1']);

  await assert.rejects(outerOnly.request(outer.url), BlockedAddress);
  assert.equal((await both.request(outer.url, { method: 'POST', body: '{}' })).status, 307);
  assert.deepEqual(inner.requests, []);
  assert.equal((await both.request(outer.url)).status, 200);
  assert.deepEqual(inner.requests, ['/in']);
});

test('no answer can keep a request waiting', async (t) => {
  const site = await startSite(t);
  const outbound = createOutbound(['127.0.0.1']);
  const answeredWith = (answer, options) => {
    site.answer = answer;
    return outbound.request(site.url, options);
  };

  await assert.rejects(
    answeredWith(() => {}, { timeout: 50 }),
    { code: 'ABORT_ERR' },
  );
  await assert.rejects(answeredWith(answering(302, { location: '/' })), /More than 5 redirects/);
  await assert.rejects(
    answeredWith(answering(302, { location: 'data:,x' })),
    /Only http and https/,
  );
  assert.equal((await answeredWith((_request, response) => response.write('endless'))).status, 200);
  const upgrade = answering(101, { connection: 'upgrade', upgrade: 'websocket' });
  assert.deepEqual(await answeredWith(upgrade), { status: 101, ok: false });
});
