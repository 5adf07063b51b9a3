import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../server/test/support/waiting.js';
import { raiseShards, rowOf, rowsOf } from './support/alertRows.js';
import {
  auditScreen,
  openPhone,
  openTab,
  see,
  seeNo,
  startLiveTeam,
  tap,
} from './support/browser.js';
import { goOffline, untilQueueIsEmpty } from './support/offline.js';

/** The rows that are wholly in view and uncovered, from the top, as `{text, top}`. */
const rowsInView = (rows) =>
  rows.evaluateAll((all) =>
    all
      .map((row) => ({ row, box: row.getBoundingClientRect() }))
      .filter(({ row, box }) =>
        [box.top + 3, box.bottom - 3].every((y) =>
          row.contains(globalThis.document.elementFromPoint(box.left + 100, y)),
        ),
      )
      .map(({ row, box }) => ({ text: row.innerText, top: box.top }))
      .sort((a, b) => a.top - b.top),
  );

const shardsInView = async (page) =>
  (await rowsInView(rowsOf(page))).map(({ text }) => Number(/Shard (\d+)/.exec(text)[1]));

async function openAlerts(t, count, options) {
  const team = await startLiveTeam(t);
  const ids = await raiseShards(team, count);
  const page = await openPhone(t, team.server, { as: team.owner, path: 'alerts', ...options });
  await see(page, `${count} alerts`);
  return { ...team, ids, page };
}

async function scrollDown(page, pixels) {
  const [first] = await shardsInView(page);
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, pixels);
  await eventually(async () => assert.ok((await shardsInView(page))[0] < first - 1));
}

test('a resolved alert that fires again does not move the row under a finger', async (t) => {
  const { page, ...team } = await openAlerts(t, 5);
  await rowOf(page, 'Shard 4').press('r');
  await see(page, '4 alerts');
  const held = await eventually(async () => {
    const [first, , third] = await rowsInView(rowsOf(page));
    assert.match(first.text, /Shard 3/);
    return third;
  });
  await page.mouse.move(200, held.top + 40);
  await page.mouse.down();
  await untilQueueIsEmpty(page);

  await raiseShards(team, 1, { from: 4 });

  await see(page, '1 new alert');
  assert.equal((await rowOf(page, 'Shard 1').boundingBox()).y, held.top);
});

test('worst first, events on 120 warnings change the counts and none of the rows', async (t) => {
  const { page, ...team } = await openAlerts(t, 120);
  const before = await shardsInView(page);

  for (const events of [2, 3]) {
    // The rows in view fire first, so the rest push them off the first page.
    await raiseShards(team, 20, { from: 100 });
    await raiseShards(team, 100);
    await see(rowOf(page, 'Shard 119'), `${events} events`);
  }

  assert.deepEqual(await shardsInView(page), before);
  await see(page, '120 alerts');
});

test('rows that a storm pushes off the first page stay live, and a tile opens the top', async (t) => {
  const { page, ids, ...team } = await openAlerts(t, 40);
  const member = await team.addMember('developer', 'Sam Okafor');
  await scrollDown(page, 300);
  await raiseShards(team, 60, { from: 100, severity: 'critical' });
  await see(page, '60 new alerts');
  const before = await shardsInView(page);
  const [resolved, firing, own] = before;

  await member.post(`/alerts/${ids[resolved]}/resolve`);
  await raiseShards(team, 1, { from: firing });
  await rowOf(page, `Shard ${own} `).press('a');

  await see(rowOf(page, `Shard ${resolved} `), 'Resolved');
  await see(rowOf(page, `Shard ${firing} `), '2 events');
  await see(rowOf(page, `Shard ${own} `), 'Olive Owner');
  await seeNo(page, 'Undo');
  assert.deepEqual(await shardsInView(page), before);

  await openTab(page, 'Dashboard');
  await tap(page, 'Open alerts: 99');
  await eventually(async () => assert.equal((await shardsInView(page))[0], 159));
});

test('a list that empties and fills behind another screen shows its rows', async (t) => {
  const { server, owner, project } = await startLiveTeam(t);
  for (const n of [1, 2, 3, 4, 5]) {
    await owner.post(`/projects/${project.id}/items`, { title: `Bug number ${n}` });
    await owner.post(`/projects/${project.id}/releases`, { version: `2.${n}.0` });
  }
  const page = await openPhone(t, server, { as: owner, path: 'work' });
  async function archiveAndRestore(rows) {
    await eventually(async () => assert.ok((await rowsInView(rows)).length >= 4));
    await tap(page, 'Settings');
    for (const [action, count] of [
      ['archive', 0],
      ['restore', 5],
    ]) {
      const fetched = page.waitForResponse(
        async (response) =>
          /\/(items|releases)\?/.test(response.url()) &&
          (await response.json()).data.length === count,
      );
      await owner.post(`/projects/${project.id}/${action}`);
      await fetched;
    }
    await tap(page, 'Back');
    await eventually(async () => assert.ok((await rowsInView(rows)).length >= 4));
  }

  await archiveAndRestore(page.getByTestId('item-row'));
  await openTab(page, 'Releases');
  await archiveAndRestore(page.getByTestId('release-row'));
});

test('a small phone keeps the banner to one line', async (t) => {
  const { page } = await openAlerts(t, 6, { viewport: { width: 320, height: 640 } });
  await goOffline(page);
  const [{ top }] = await rowsInView(rowsOf(page));
  await rowOf(page, 'Shard 5').press('a');
  await page.getByRole('button', { name: '1 waiting' }).waitFor();
  await seeNo(page, 'Undo');
  await auditScreen(page, 'alerts-narrow-offline');

  const rows = await rowsInView(rowsOf(page));
  assert.equal(rows[0].top, top);
  assert.ok(rows.length >= 3);
});
