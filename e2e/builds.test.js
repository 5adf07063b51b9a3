import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '../rules/time.js';
import {
  bundleOf,
  cartSource,
  minify,
  ORGANIZATION,
  startBuildTeam,
} from '../server/test/sourceMaps/support.js';
import { eventually } from '../server/test/support/waiting.js';
import { auditScreen, fill, openPhone, see, seeNo, tap, text } from './support/browser.js';

const LIVE = { now: null, jobs: true };
const checkOut = (shop) => shop.checkOut({});

test('the owner makes and revokes a deploy token, and Connect follows the uploads', async (t) => {
  const { server, owner, project, upload, addMember } = await startBuildTeam(t, LIVE);
  const path = `projects/${project.id}/connect`;
  const page = await openPhone(t, server, { as: owner, path });
  await see(page, 'Nothing has been uploaded yet');
  await tap(page, 'New deploy token');
  await fill(page, 'Name', 'Release job');
  await tap(page, 'Create token');
  const token = await page.getByTestId('Deploy token').textContent();
  await see(page.getByTestId('Build settings'), `SENTRY_AUTH_TOKEN=${token}`);
  const tryToken = async () =>
    (await server.client(token).send('GET', `${ORGANIZATION}/chunk-upload/`)).status;
  assert.equal(await tryToken(), 200);

  await upload(Buffer.from('no zip'));
  await see(page, 'Last upload just now was refused. The archive cannot be read');
  await upload(bundleOf(minify(cartSource())), { version: 'web@2.8.0' });
  await text(page, 'Last upload just now: 1 map for 2.8.0.').evaluate((line) =>
    line.scrollIntoView(),
  );
  await auditScreen(page, 'connect-builds');

  await tap(page, 'Revoke Release job');
  await tap(page.getByRole('dialog'), 'Revoke');
  await seeNo(page, token);
  assert.equal(await tryToken(), 401);

  const members = await openPhone(t, server, { as: await addMember(), path });
  await see(members, 'which the owner makes');
  await seeNo(members, 'New deploy token');
});

test('a minified stack says what it lacks, and turns readable when its map comes', async (t) => {
  const { server, owner, upload, send, alerts, deploy } = await startBuildTeam(t, LIVE);
  const build = minify(cartSource(10));
  await deploy('web@2.8.0', { dateFinished: new Date(Date.now() - 4.2 * MINUTE) });
  await send(build.crash(checkOut, { release: 'web@2.8.0', debug_meta: undefined }));
  const page = await openPhone(t, server, { as: owner, path: `alerts/${(await alerts())[0].id}` });
  await see(page, 'Began 4 min after deploy 2.8.0');
  await see(page, 'this build has no debug id');
  await see(page, /app\.js:1:\d{3}/);

  await send(build.crash(checkOut, { release: 'web@2.8.0' }));
  await see(page, `no source map was uploaded with the debug id ${build.debugId}`);
  await auditScreen(page, 'alert-minified');

  await upload(bundleOf(build));
  await see(page, 'src/cart.js:4');
  await seeNo(page, 'Minified');
  await text(page, /Deployed 2\.8\.0/).scrollIntoViewIfNeeded();
  assert.equal(await page.getByTestId('deploy-mark').count(), 1);
  await auditScreen(page, 'alert-mapped');
});

test('a failing release shows its alerts, and charts mark its deploys', async (t) => {
  const { server, owner, project, ingest, deploy, clock, sendItems } = await startBuildTeam(
    t,
    LIVE,
  );
  const release = await owner.post(`/projects/${project.id}/releases`, {
    version: '1.2.0',
    state: 'released',
  });
  clock.advance(-4 * DAY);
  for (const version of ['1.1.0', '1.1.0', '1.2.0', '1.2.0']) {
    clock.advance(DAY);
    if (version === '1.2.0') await deploy(`web@${version}`);
    await ingest({ message: `Cart is empty`, fingerprint: version, release: `web@${version}` });
    await sendItems([
      'sessions',
      { aggregates: [{ started: new Date(clock.now()), exited: 99, crashed: 1 }] },
    ]);
  }
  const page = await openPhone(t, server, { as: owner, path: `releases/${release.id}` });
  await see(page, '1 open alert');
  await ingest({ message: 'Checkout is down', severity: 'critical', release: 'v1.2.0' });
  await see(page, '2 open alerts');
  await see(page, 'Alerts new or back in it · 2');
  await auditScreen(page, 'release-failing');
  await text(page.getByTestId('release-alerts'), 'Checkout is down').click();
  await see(page, /Began under 1 min after deploy 1\.2\.0/);
  await page.goto(`${server.url}/app/dashboard`);
  const marks = page.getByTestId('deploy-mark');
  await text(page, /Deployed 1\.2\.0/).scrollIntoViewIfNeeded();
  await eventually(async () => assert.equal(await marks.count(), 2));
  await auditScreen(page, 'dashboard-deploys');

  await page.goto(`${server.url}/app/insights`);
  await see(page, /Deployed 1\.2\.0/);
  await eventually(async () => assert.equal(await marks.count(), 4));
  await auditScreen(page, 'insights-deploys');
});
