import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../server/test/support/waiting.js';
import {
  auditScreen,
  fill,
  openPhone,
  see,
  seeNo,
  startLiveTeam,
  tap,
  text,
} from './support/browser.js';
import { crash } from './support/sentryCrash.js';

const clipboardOf = (page) => page.evaluate(() => window.navigator.clipboard.readText());

async function openCrash(t, options) {
  const team = await startLiveTeam(t);
  const member = await team.addMember('developer', 'Sam Okafor');
  for (let n = 0; n < 8; n++) {
    await team.server.client().post(`/api/1/store/?sentry_key=${team.ingestKey}`, crash(n));
  }
  const [{ id }] = (await team.owner.get(`${team.path}/alerts`)).data;
  const page = await openPhone(t, team.server, {
    as: team.owner,
    path: `alerts/${id}`,
    ...options,
  });
  return { ...team, member, page, url: `/alerts/${id}` };
}

test('an alert says what broke, since which release and where in the code', async (t) => {
  const { page, server, url } = await openCrash(t, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await see(page, 'Nobody has this yet');
  await see(page, '2.4.0');
  await see(page, 'latest 2.4.1');
  await see(page, 'throw new PaymentError');
  await see(page, '8 events in 24 hours');
  await auditScreen(page, 'alert-top');

  await see(page, 'SocketError: connection reset by peer');
  await seeNo(page, 'Layer.handle');
  await tap(page, 'Show 2 library frames');
  await see(page, 'Layer.handle');
  await auditScreen(page, 'alert-stack');
  await tap(page, 'Copy stack');
  assert.match(
    await clipboardOf(page),
    /at chargeCard \(.*charge\.js:42:11\)[^]*Caused by: SocketError/,
  );
  await tap(page, 'More');
  await tap(page, 'Copy link');
  await eventually(async () => assert.equal(await clipboardOf(page), `${server.url}/app${url}`));

  await tap(page, '30 d', 'radio');
  await see(page, '8 events in 30 days');
  await text(page, '75%').scrollIntoViewIfNeeded();
  await auditScreen(page, 'alert-chart');
  await tap(page, 'Show headers');
  await see(page, 'button#pay');
  await auditScreen(page, 'alert-context');

  await tap(page, 'Events', 'radio');
  await see(page, 'Latest 8 of 8');
  await auditScreen(page, 'alert-events');
  await page.getByTestId('event-row').first().click();
  await see(page, 'customer-7');
  await tap(page, 'Older');
  await see(page, 'customer-6');
  await auditScreen(page, 'alert-event');

  await page.route(
    (address) => !address.pathname.startsWith('/app'),
    (route) => route.abort(),
  );
  await page.goto(`${server.url}/app${url}`);
  await see(page, 'throw new PaymentError');
  await auditScreen(page, 'alert-offline');
});

test('two members mute, assign, acknowledge and discuss an alert, and history tells it all', async (t) => {
  const { page, member, url } = await openCrash(t, { viewport: { width: 320, height: 640 } });
  await see(page, 'Nobody has this yet');
  await auditScreen(page, 'alert-narrow');
  await tap(page, 'Mute');
  await auditScreen(page, 'alert-mute');
  await text(page, '8 hours').click();
  await see(page, 'Muted until');
  await tap(page, 'Unmute');
  await tap(page, 'Assign');
  await text(page, 'Sam Okafor').click();
  await see(page, 'Assigned to Sam Okafor');
  await eventually(async () => assert.equal((await member.get(url)).assigneeId, member.id));

  await member.post(`${url}/acknowledge`);
  await see(page, 'Acknowledged by Sam Okafor');
  await tap(page, 'History', 'radio');
  await fill(page, 'Note', 'Gateway is down');
  await tap(page, 'Send');
  await member.post(`${url}/notes`, { body: 'Rolling back' });
  for (const line of [
    'Rolling back',
    'Gateway is down',
    'Sam Okafor acknowledged it',
    'Olive Owner assigned it to Sam Okafor',
    'Olive Owner unmuted it',
    'Olive Owner muted it for 8 hours',
    'Opened as critical in 2.4.0',
  ]) {
    await see(page, line);
  }
  await page.setViewportSize({ width: 390, height: 844 });
  await text(page, 'Opened as critical').scrollIntoViewIfNeeded();
  await auditScreen(page, 'alert-history');

  await tap(page, 'Delete note');
  await tap(page, 'Delete');
  await seeNo(page, 'Gateway is down');
  await tap(page, 'Resolve');
  await see(page, 'Olive Owner resolved it');
});

test('an alert is raised, edited and deleted by hand', async (t) => {
  const { server, owner, path } = await startLiveTeam(t);
  const stored = async () => (await owner.get(`${path}/alerts`)).data;
  const page = await openPhone(t, server, { as: owner, path: 'alerts' });
  await tap(page, 'Raise an alert');
  await fill(page, 'Title', 'no');
  await tap(page, 'Raise alert');
  await see(page, 'Title must be 3–120 characters');
  await fill(page, 'Title', 'Invoices are late');
  await tap(page, 'Warning', 'radio');
  await auditScreen(page, 'alert-raise');
  await tap(page, 'Raise alert');

  await page.getByTestId('alert-row').click();
  await tap(page, 'More');
  await tap(page, 'Edit title and severity');
  await fill(page, 'Title', 'Invoices are not sent');
  await tap(page, 'Critical', 'radio');
  await auditScreen(page, 'alert-edit');
  await tap(page, 'Save');
  await eventually(async () => {
    const [{ title, severity }] = await stored();
    assert.deepEqual([title, severity], ['Invoices are not sent', 'critical']);
  });
  await tap(page, 'History', 'radio');
  await see(page, 'Olive Owner raised it as warning');
  await see(page, 'Olive Owner raised it from warning to critical');

  const [{ id }] = await stored();
  await tap(page, 'More');
  await tap(page, 'Delete alert');
  await tap(page, 'Delete');
  await see(page, 'All clear');
  await eventually(async () => assert.deepEqual(await stored(), []));
  await page.goto(`${server.url}/app/alerts/${id}`);
  await see(page, 'This alert is gone');
});

test('markup stays text, links name their host, and an archived alert can only be read', async (t) => {
  const { server, owner, ingest, ingestKey, project, path } = await startLiveTeam(t);
  const stack = '<img src="x" id="planted"><b>bold</b>';
  const id = await ingest({ title: '=SUM(A1)\n<i>second</i> line', message: 'Odd', stack });
  const page = await openPhone(t, server, { as: owner, path: `alerts/${id}` });

  await see(page, stack);
  await see(page, '=SUM(A1) <i>second</i> line');
  assert.equal(await page.locator('#planted, b, i').count(), 0);

  const firing = { labels: { alertname: 'DiskFull' }, generatorURL: 'https://prom.example/graph' };
  await server
    .client(ingestKey)
    .post('/ingest/alertmanager', { status: 'firing', alerts: [firing] });
  const [linked] = (await owner.get(`${path}/alerts?q=diskfull`)).data;
  await page.goto(`${server.url}/app/alerts/${linked.id}`);
  await see(page.getByRole('link', { name: 'Graph' }), 'prom.example');
  await see(page, 'Acknowledge', { exact: true });

  await owner.post(`/projects/${project.id}/archive`);
  await see(page, 'This project is archived');
  await seeNo(page, 'Acknowledge', { exact: true });
  await tap(page, 'More');
  await see(page, 'Copy link');
  await seeNo(page, 'Edit title and severity');
  await seeNo(page, 'Delete alert');
});
