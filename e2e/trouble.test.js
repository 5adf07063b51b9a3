import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../server/test/support/waiting.js';
import { auditScreen, openPhone, see, seeNo, startLiveTeam, tap } from './support/browser.js';
import { goOffline, goOnline } from './support/offline.js';

const headlineOf = (page) => page.getByTestId('headline');
const cardsOf = (page) => page.getByTestId('urgent-alert');

const seeCards = (page, titles) =>
  eventually(async () => {
    const shown = await cardsOf(page).allTextContents();
    assert.deepEqual(
      shown.map((words) => /[A-Z][a-z]+(?= is down)/.exec(words)[0]),
      titles,
    );
  });

async function raise({ ingest }, name, customers) {
  let id;
  for (let n = 0; n < customers; n++)
    id = await ingest({ message: `${name} is down`, severity: 'critical', user: { id: `c${n}` } });
  return id;
}

test('the worst three lead the Dashboard, and none moves under a finger', async (t) => {
  const team = await startLiveTeam(t);
  const ids = {};
  for (const [name, customers] of Object.entries({ Mail: 1, Search: 2, Login: 3, Ledger: 4 }))
    ids[name] = await raise(team, name, customers);
  const page = await openPhone(t, team.server, { as: team.owner });
  await see(headlineOf(page), '4 alerts need an answer');
  await seeCards(page, ['Ledger', 'Login', 'Search']);
  await see(cardsOf(page).first(), '4 customers');
  await auditScreen(page, 'dashboard-outage');

  await tap(cardsOf(page).first(), 'Acknowledge');
  await cardsOf(page).getByText('Critical').last().dispatchEvent('pointerdown');
  await see(cardsOf(page).first(), 'Acknowledged');
  await raise(team, 'Checkout', 5);
  await team.owner.post(`/alerts/${ids.Login}/resolve`);
  await see(cardsOf(page).nth(1), 'Resolved');
  await see(headlineOf(page), '3 alerts need an answer');
  await eventually(async () =>
    assert.equal((await team.owner.get(`/alerts/${ids.Ledger}`)).status, 'acknowledged'),
  );
  await seeCards(page, ['Ledger', 'Login', 'Search']);

  await tap(page, 'Show');
  await seeCards(page, ['Checkout', 'Search', 'Mail']);
  await cardsOf(page).getByText('Mail is down').click();
  await page.waitForURL(`**/alerts/${ids.Mail}`);
});

test('the calm line needs fresh data, and events', async (t) => {
  const team = await startLiveTeam(t);
  const page = await openPhone(t, team.server, { as: team.owner });
  const headline = headlineOf(page);
  await see(headline, 'No event has arrived');
  await team.ingest({ message: 'Slow query', severity: 'warning' });
  await see(headline, 'Nothing urgent');
  await see(headline, 'Last event just now');
  await auditScreen(page, 'dashboard-calm');

  await goOffline(page);
  await see(headline, 'Status unknown');
  const id = await raise(team, 'Ledger', 1);
  let answer;
  const mayAnswer = new Promise((resolve) => (answer = resolve));
  await page.route('**/alerts/urgent*', (route) => mayAnswer.then(() => route.continue()));
  await page.context().setOffline(false);
  await page.reload();
  await see(headline, 'Checking…');
  answer();
  await goOnline(page);
  await see(headline, '1 alert needs an answer');

  await team.owner.post(`/alerts/${id}/acknowledge`);
  await see(headline, '1 critical, being handled');
  await seeCards(page, []);
});

test('the line is not calm while a monitor is down', async (t) => {
  const { server, owner, project, ingest } = await startLiveTeam(t);
  const backup = { kind: 'heartbeat', name: 'Nightly backup', intervalMinutes: 60 };
  const { pingUrl } = await owner.post(`/projects/${project.id}/monitors`, backup);
  const ping = (ending = '') => server.client().send('POST', new URL(pingUrl).pathname + ending);
  await ingest({ message: 'Slow query', severity: 'warning' });
  await ping('/fail');
  const page = await openPhone(t, server, { as: owner });

  await see(headlineOf(page), '1 monitor down');
  await ping();
  await see(headlineOf(page), 'Nothing urgent');
});

test('a member on call whom nothing can reach is told so once', async (t) => {
  const { server, owner, path, addMember } = await startLiveTeam(t);
  const sam = await addMember('developer', 'Sam Okafor');
  const page = await openPhone(t, server, { as: owner });
  await see(page, 'could reach nobody');

  await owner.post(`${path}/rota`, {
    memberIds: [owner.id, sam.id],
    timeZone: 'UTC',
    firstHandover: new Date().toISOString().slice(0, 16),
    shiftDays: 7,
  });
  await see(page, 'Nothing can reach you');
  await seeNo(page, 'could reach nobody');
  await seeNo(page, 'Allow notifications');
});
