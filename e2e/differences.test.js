import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'es-toolkit/math';
import { eventually } from '../server/test/support/waiting.js';
import { rowsOf } from './support/alertRows.js';
import { auditScreen, openPhone, see, startLiveTeam, tap } from './support/browser.js';
import { crash } from './support/sentryCrash.js';

async function openCrashes(t, numbers) {
  const team = await startLiveTeam(t);
  const send = (n) =>
    team.server.client().post(`/api/1/store/?sentry_key=${team.ingestKey}`, crash(n));
  for (const n of numbers) await send(n);
  const [{ id }] = (await team.owner.get(`${team.path}/alerts`)).data;
  await team.ingest({ message: 'Unrelated', release: 'shop@2.4.1', user: { id: 'someone' } });
  const page = await openPhone(t, team.server, { as: team.owner, path: `alerts/${id}` });
  return { page, send };
}

const seeCount = (rows, count) => eventually(async () => assert.equal(await rows.count(), count));

test('a release or a customer that events have in common leads to its alerts, and on to a bug', async (t) => {
  const { page } = await openCrashes(t, [0, 0, 1, 2, 4, 5, 6, 7]);
  const shares = page.getByTestId('tag-share');
  await see(shares.nth(1), 'POST /checkout');
  await shares.last().scrollIntoViewIfNeeded();
  await auditScreen(page, 'alert-in-common');
  await tap(page, 'Alerts of shop@2.4.1 50%');
  await seeCount(rowsOf(page), 2);

  await rowsOf(page).first().click();
  await tap(page, 'Show 2 more');
  await tap(page, 'Alerts of customer-0');
  await seeCount(rowsOf(page), 1);

  await rowsOf(page).click();
  await tap(page, 'Create bug from alert');
  assert.match(
    await page.getByLabel('Description', { exact: true }).inputValue(),
    /chargeCard in .*charge\.js:42\n +throw new PaymentError[^]*shop@2\.4\.0[^]*7 customers, 8 events/,
  );
  await auditScreen(page, 'bug-prefilled');
});

test('the Events tab pages past 20, and an event steps to the next while more arrive', async (t) => {
  const { page, send } = await openCrashes(t, range(24));
  const rows = page.getByTestId('event-row');
  await tap(page, 'Events', 'radio');
  await see(page, 'Latest 20 of 24');
  await tap(page, 'Show older events');
  await seeCount(rows, 24);
  await send(24);
  await see(page, 'Show latest');
  await see(rows.first(), 'customer-23');

  await rows.nth(19).click();
  await see(page, 'customer-4', { exact: true });
  await tap(page, 'Older');
  await see(page, 'customer-3', { exact: true });
  await page.reload();
  await see(page, 'customer-3', { exact: true });
  await page.keyboard.press('k');
  await see(page, 'customer-4', { exact: true });
});
