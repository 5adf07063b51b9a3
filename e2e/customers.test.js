import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../server/test/support/waiting.js';
import { auditScreen, openPhone, see, seeNo, startLiveTeam, tap } from './support/browser.js';
import { crash } from './support/sentryCrash.js';

const ANN = { id: 'customer-1', email: 'ann@shop.example' };

const rowsOf = (page) => page.getByTestId('alert-row').filter({ visible: true });

async function startOutage(t) {
  const team = await startLiveTeam(t);
  const { server, ingest, ingestKey } = team;
  const send = (event) => server.client().post(`/api/1/store/?sentry_key=${ingestKey}`, event);
  for (let n = 2; n <= 6; n += 1)
    await send({ ...crash(n), transaction: `POST /checkout/step${n}` });
  await send({ ...crash(7), user: ANN });
  await ingest({ message: 'Receipt was not sent', user: { id: ANN.id }, release: 'shop@2.4.0' });
  await ingest({ message: 'Search is slow', user: 'bo@shop.example', release: 'shop@2.3.0' });
  const page = await openPhone(t, server, { as: team.owner, path: 'alerts' });
  await see(page, '3 alerts');
  return { ...team, page };
}

test('from a customer’s address to their alerts, to the failing line, to a bug', async (t) => {
  const { page, owner, path } = await startOutage(t);
  await see(rowsOf(page).first(), 'POST /checkout/step2');
  await rowsOf(page).first().getByLabel('6 customers').waitFor();

  await page.getByRole('searchbox', { name: 'Search alerts' }).fill('Ann@Shop.example');
  await see(page, 'Show this customer’s alerts');
  await auditScreen(page, 'alerts-customer-offer');
  await tap(page, /Show this customer’s alerts/);
  await see(page, '2 alerts');
  await see(rowsOf(page).last(), 'Receipt was not sent');
  await seeNo(page, 'Search is slow');
  await auditScreen(page, 'alerts-of-customer');

  await rowsOf(page).first().click();
  await see(page, 'In 6 places');
  await auditScreen(page, 'alert-impact');
  await tap(page, 'Show 3 more');
  await see(page.getByTestId('alert-places'), 'POST /checkout/step6');
  await see(page, "throw new PaymentError('Card could not be charged'");
  await tap(page, 'Create bug from alert');
  await tap(page, 'Save');

  await eventually(async () => {
    const [alert] = (await owner.get(`${path}/alerts?user=${ANN.email}`)).data;
    assert.ok(alert.linkedItemId);
    assert.match((await owner.get(`/items/${alert.linkedItemId}`)).title, /Card could not be/);
  });
});

test('a tap on a release or a customer lists their alerts, and so does the sheet', async (t) => {
  const { page, ingest } = await startOutage(t);
  await rowsOf(page).first().click();
  await tap(page, /Since release/);
  await see(page, 'Release 2.4.0');
  await see(page, '2 alerts');
  await tap(page, 'Remove filter Release 2.4.0');
  await page.getByLabel('Search alerts').fill('2.4.0');
  await tap(page, /Show this release’s alerts/);
  await see(page, '2 alerts');
  await tap(page, 'Remove filter Release 2.4.0');

  await rowsOf(page).filter({ hasText: 'Search is slow' }).click();
  await tap(page, /Alerts of this customer/);
  await see(page, '1 alert', { exact: true });
  await ingest({ message: 'Not about Bo', user: ANN });
  await ingest({ message: 'About Bo', user: 'bo@shop.example' });
  await see(page, /^(2 alerts|1 new alert)$/);
  await seeNo(page, 'Not about Bo');

  await tap(page, 'Filters, 1 in use');
  await page.getByRole('textbox', { name: 'Customer' }).fill(' CUSTOMER-1 ');
  await tap(page, 'shop@2.4.1', 'radio');
  await auditScreen(page, 'alerts-filters-customer');
  await tap(page, 'Apply filters');
  await see(rowsOf(page).first(), 'Card could not be charged');
  await see(page, '1 alert', { exact: true });
});

test('a team’s actions on an alert take two rows on a small phone', async (t) => {
  const { server, owner, ingest, addMember } = await startLiveTeam(t);
  await addMember();
  const path = `alerts/${await ingest({ message: 'Payment failed' })}`;
  const viewport = { width: 320, height: 568 };
  const page = await openPhone(t, server, { as: owner, path, viewport });
  async function countRows(...others) {
    const tops = new Set();
    for (const name of ['Mute', 'Assign', 'Create bug from alert', 'Resolve', ...others])
      tops.add(Math.round((await page.getByRole('button', { name, exact: true }).boundingBox()).y));
    return tops.size;
  }

  assert.equal(await countRows('Acknowledge'), 2);
  await tap(page, 'Acknowledge');
  await see(page, 'Reopen');
  assert.equal(await countRows('Reopen'), 2);
  await page.setViewportSize({ width: 390, height: 844 });
  await see(page, 'Create bug', { exact: true });
  assert.equal(await countRows('Reopen'), 2);
});
