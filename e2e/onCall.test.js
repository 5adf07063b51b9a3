import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '../rules/time.js';
import { addWebhook, LOOPBACK_ALLOWED } from '../server/test/push/support.js';
import { eventually } from '../server/test/support/waiting.js';
import {
  auditScreen,
  openPhone,
  openTab,
  see,
  seeNo,
  startLiveTeam,
  tap,
  text,
} from './support/browser.js';
import { untilStored } from './support/offline.js';

async function startTrio(t) {
  const team = await startLiveTeam(t, { env: LOOPBACK_ALLOWED });
  const ben = await team.addMember('developer', 'Ben Okafor');
  const cy = await team.addMember('developer', 'Cy Tanaka');
  for (const member of [team.owner, ben]) member.hook = await addWebhook(t, member);
  return { ...team, ben, cy };
}

test('a rota is set up, a critical passes the first person, and the second acknowledges it', async (t) => {
  const { server, clock, owner, ben, ingest } = await startTrio(t);
  const page = await openPhone(t, server, { as: owner, path: 'settings' });
  await text(page, 'On call').click();
  await tap(page, 'Set up a rota');
  await see(page, 'Shifts once saved');
  await auditScreen(page, 'rota-edit');
  await tap(page, 'Save rota');
  await see(page, 'You are on call');
  await auditScreen(page, 'on-call');

  const id = await ingest({ message: 'Database down', severity: 'critical' });
  const bens = await openPhone(t, server, { as: ben, path: `alerts/${id}` });
  await see(bens, 'Paging Olive Owner');
  await see(bens, /^Then you at \d\d:\d\d/);
  await auditScreen(bens, 'alert-being-paged');
  assert.deepEqual([owner.hook.taken.length, ben.hook.taken.length], [1, 0]);

  clock.advance(5 * MINUTE);
  await see(bens, 'Paging you');
  await eventually(() => assert.deepEqual(ben.hook.taken[0]?.alertIds, [id]));
  await tap(bens, 'Acknowledge');
  await see(bens, /^5\.\d min to acknowledge/);
  await tap(bens, 'History', 'radio');
  await text(bens, 'Paged Ben Okafor, since nobody had answered').scrollIntoViewIfNeeded();
  await auditScreen(bens, 'escalation-log');
  await tap(bens, 'Back');
  await openTab(bens, 'Alerts');
  for (const name of ['Select', 'Select all 1', 'More']) await tap(bens, name);
  for (const words of ['Assign', 'Cy Tanaka']) await text(bens.getByRole('dialog'), words).click();
  await see(bens, '1 alert assigned');
  await openTab(bens, 'Insights');
  await see(bens, 'Median time to acknowledge');
});

test('a member takes over, is warned that nothing reaches them, and sees it all offline', async (t) => {
  const { server, owner, ben, cy, path } = await startTrio(t);
  const page = await openPhone(t, server, { as: cy });
  await see(page, 'Open alerts');
  await seeNo(page, 'on call');
  await owner.post(`${path}/rota`, {
    memberIds: [ben.id, cy.id],
    timeZone: 'UTC',
    firstHandover: new Date().toISOString().slice(0, 16),
    shiftDays: 7,
  });

  await text(page, 'Ben Okafor is on call').click();
  await tap(page, 'Take over');
  await auditScreen(page, 'take-over');
  await tap(page.getByRole('dialog'), 'Take over');
  await see(page, 'Nothing can reach you');
  assert.equal((await ben.get(`${path}/on-call`)).userId, cy.id);
  await tap(page, 'Get a link');
  const feed = await fetch(await page.getByTestId('calendar link').textContent());
  assert.match(await feed.text(), /SUMMARY:On call for Acme/);
  await tap(page, 'Back');
  await see(page, 'You are on call');
  await auditScreen(page, 'dashboard-on-call');

  await untilStored(page, '"hasCalendarFeed":true');
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app/'),
    (route) => route.abort(),
  );
  await page.goto(`${server.url}/app/on-call`);
  await see(page, 'You are on call');
  await see(page, 'Coming weeks');
});
