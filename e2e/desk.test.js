import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../server/test/support/waiting.js';
import { raiseShards, rowOf, rowsOf } from './support/alertRows.js';
import {
  auditScreen,
  fill,
  openPhone,
  openTab,
  see,
  seeNo,
  startLiveTeam,
  tap,
  text,
} from './support/browser.js';
import { untilStored } from './support/offline.js';
import { crash } from './support/sentryCrash.js';

const viewport = { width: 1440, height: 900 };
const paneOf = (page) => page.getByTestId('detail-pane').filter({ visible: true });
const seeOpen = (page, name) => paneOf(page).getByRole('heading', { name, exact: true }).waitFor();

async function openShards(t, count) {
  const team = await startLiveTeam(t);
  const ids = await raiseShards(team, count);
  const { data } = await team.owner.get(`${team.path}/alerts`);
  const page = await openPhone(t, team.server, { as: team.owner, path: 'alerts', viewport });
  await seeOpen(page, data[0].title);
  return { ...team, ids, alerts: data, page };
}

test('a link opens an alert beside its list, with the failing line and one row of actions', async (t) => {
  const team = await startLiveTeam(t);
  await team.addMember('developer', 'Sam Okafor');
  for (let n = 0; n < 8; n++)
    await team.server.client().post(`/api/1/store/?sentry_key=${team.ingestKey}`, crash(n));
  await raiseShards(team, 3);
  const [{ id }] = (await team.owner.get(`${team.path}/alerts`)).data;
  const page = await openPhone(t, team.server, { as: team.owner, path: `alerts/${id}`, viewport });

  await see(page, 'throw new PaymentError');
  await see(rowsOf(page), 'Shard 0 is down');
  const boxOf = (name) => paneOf(page).getByRole('button', { name, exact: true }).boundingBox();
  const middles = [];
  for (const name of ['Mute', 'Assign', 'Create bug from alert', 'Acknowledge', 'Resolve']) {
    const { y, height } = await boxOf(name);
    middles.push(Math.round(y + height / 2));
  }
  assert.equal(new Set(middles).size, 1, `${middles}`);
  const lastFrame = await text(paneOf(page), 'openGateway').boundingBox();
  assert.ok(lastFrame.y + lastFrame.height < (await boxOf('Resolve')).y);
  await auditScreen(page, 'desk-alert');
  await page.setViewportSize({ width: 1024, height: 768 });
  await auditScreen(page, 'tablet-alert');

  await tap(page, 'Create bug from alert');
  await tap(page, 'Save');
  await see(paneOf(page).getByTestId('item-row'), 'Card could not be charged');
  await openTab(page, 'Work');
  await see(paneOf(page), 'No comments yet.');
  await page.setViewportSize(viewport);
  await auditScreen(page, 'desk-work');
});

test('a return visit opens the first of the saved rows', async (t) => {
  const { server, page, alerts } = await openShards(t, 2);
  await untilStored(page, alerts[1].title);

  await page.goto(`${server.url}/app/alerts`);

  await seeOpen(page, alerts[0].title);
});

test('keys step through the list, and act on the open alert alone', async (t) => {
  const { page, owner, alerts } = await openShards(t, 24);
  const statusOf = async (index) => (await owner.get(`/alerts/${alerts[index].id}`)).status;
  async function step(key, index) {
    await page.keyboard.press(key);
    await seeOpen(page, alerts[index].title);
  }

  await rowOf(page, alerts[1].title).click();
  await seeOpen(page, alerts[1].title);
  await step('j', 2);
  await page.keyboard.press('r');
  await rowOf(page, alerts[2].title).waitFor({ state: 'hidden' });
  await step('j', 3);
  await step('k', 1);
  await step('k', 0);
  await page.keyboard.press('a');
  await eventually(async () => assert.equal(await statusOf(0), 'acknowledged'));
  assert.deepEqual([await statusOf(1), await statusOf(2)], ['open', 'resolved']);

  await step('j', 1);
  for (let index = 3; index < 20; index++) await step('j', index);
  await eventually(async () => {
    const { y, height } = await rowOf(page, alerts[19].title).boundingBox();
    assert.ok(y > 0 && y + height <= viewport.height + 1, `the open row is at ${y}`);
  });

  await page.getByLabel('Search alerts', { exact: true }).press('r');
  await tap(page, 'Mute');
  await page.keyboard.press('j');
  await tap(page, 'Close');
  await see(paneOf(page), 'Not acknowledged yet');
  await page.reload();
  await seeOpen(page, alerts[19].title);
});

test('a half-written note outlasts a narrower window, and is not lost without a question', async (t) => {
  const { page, alerts } = await openShards(t, 3);
  const note = page.getByLabel('Note', { exact: true });
  await tap(page, 'History', 'radio');
  await fill(page, 'Note', 'Looking');
  await page.setViewportSize({ width: 800, height: 1100 });
  await rowsOf(page).first().waitFor({ state: 'detached' });
  await page.setViewportSize(viewport);

  await tap(page, 'Next');
  await tap(page, 'Cancel');
  assert.equal(await note.inputValue(), 'Looking');
  await rowOf(page, alerts[1].title).click();
  await tap(page, 'Discard');
  await seeOpen(page, alerts[1].title);

  await tap(page, 'More');
  await tap(page, 'Delete alert');
  await tap(page, 'Delete');
  await seeOpen(page, alerts[2].title);
  await seeNo(page, alerts[1].title);
});
