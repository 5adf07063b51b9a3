import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dayOf } from '../rules/days.js';
import { DAY } from '../rules/time.js';
import { eventually } from '../server/test/support/waiting.js';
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

test('a refused Save says why, and a field that is not on show refuses nothing', async (t) => {
  const { server, owner, project } = await startLiveTeam(t);
  const page = await openPhone(t, server, {
    as: owner,
    path: `edit-monitor?projectId=${project.id}`,
  });
  await tap(page, 'Cron', 'radio');
  await fill(page, 'Time zone', 'Mars/Olympus');
  await tap(page, 'Interval', 'radio');
  await tap(page, 'Create monitor');
  await see(page, /^Not saved: Name must/);
  await fill(page, 'Name', 'Nightly backup');
  await tap(page, 'Create monitor');
  await page.waitForURL('**/monitors/*');
  await seeNo(page, /^Not saved/);
});

test('an item starts in the chosen project and moves, and no hidden filter hides it', async (t) => {
  const { server, owner, project, path } = await startLiveTeam(t);
  const api = await owner.post(`${path}/projects`, { name: 'API' });
  await owner.post(`/projects/${api.id}/releases`, { version: '2.0.0' });
  const projectOfItem = async () => (await owner.get(`${path}/items`)).data[0]?.projectId;
  const page = await openPhone(t, server, { as: owner });
  await tap(page, 'API', 'radio');
  await openTab(page, 'Work');
  await tap(page, 'New bug');
  await fill(page, 'Title', 'Checkout hangs');
  await tap(page, 'Save');
  await eventually(async () => assert.equal(await projectOfItem(), api.id));

  await page.getByTestId('item-row').click();
  await tap(page, 'Edit');
  await page.getByRole('combobox', { name: 'Project' }).selectOption(project.id);
  await tap(page, 'Save');
  await see(page, `moved it to ${project.name}`);
  assert.equal(await projectOfItem(), project.id);

  await tap(page, 'Back');
  await tap(page, 'Filters');
  await tap(page, 'API 2.0.0', 'radio');
  await tap(page, 'Apply filters');
  await see(page, 'No bugs match');
  await tap(page, /^Filters/);
  await tap(page, project.name, 'radio');
  await tap(page, 'Apply filters');
  await see(page.getByTestId('item-row'), 'Checkout hangs');
});

test('Back from a link leads to the record’s list, where a long version fits its card', async (t) => {
  const { server, owner, project, ingest } = await startLiveTeam(t);
  const version = '1.4.0+20270310.0123456789abcdef0123456789abcdef01234567';
  const release = await owner.post(`/projects/${project.id}/releases`, { version });
  const item = await owner.post(`/projects/${project.id}/items`, { title: 'Checkout hangs' });
  const ids = {
    alerts: await ingest({ message: 'Disk full' }),
    items: item.id,
    releases: release.id,
  };
  const page = await openPhone(t, server, { as: owner });
  for (const [kind, list] of [
    ['alerts', 'alerts'],
    ['items', 'work'],
    ['releases', 'releases'],
  ]) {
    await page.goto(`${server.url}/app/${kind}/${ids[kind]}`);
    await tap(page, 'Back');
    await page.waitForURL(`**/app/${list}`);
  }
  const card = await page.getByTestId('release-row').boundingBox();
  const { x, width } = await text(page, version).boundingBox();
  assert.ok(x + width <= card.x + card.width);
  await auditScreen(page, 'releases-long-version');
});

test('quiet hours come back with their own times', async (t) => {
  const { server, owner } = await startLiveTeam(t);
  await owner.post('/me/notifications', { quietStart: '23:30', quietEnd: '06:15' });
  const startOnServer = async () => (await owner.get('/me/notifications')).quietStart;
  const page = await openPhone(t, server, { as: owner, path: 'settings/notifications' });
  for (const [button, start] of [
    ['Turn off quiet hours', null],
    ['Turn on quiet hours', '23:30'],
  ]) {
    await tap(page, /^Quiet hours/);
    await tap(page, button);
    await eventually(async () => assert.equal(await startOnServer(), start));
  }
});

test('Insights invents no trend, and shows the values that were typed', async (t) => {
  const { server, owner, project, clock, ingest } = await startLiveTeam(t);
  const add = (point) =>
    owner.post(`/projects/${project.id}/metrics`, { day: dayOf(clock.now(), 'UTC'), ...point });
  clock.advance(-8 * DAY);
  for (let day = 1; day <= 8; day += 1) {
    clock.advance(DAY);
    await Promise.all(Array.from({ length: 10 }, () => ingest({ message: 'Timeout' })));
    await add({ name: 'custom', customName: 'Build time', unit: 'min', value: 20 - day });
  }
  await add({ name: 'p95_ms', value: 0.4 });
  const page = await openPhone(t, server, { as: owner, path: 'insights' });
  const [errors, p95] = ['errors', 'p95Ms'].map((name) => page.getByTestId(`figure-${name}`));
  await see(errors, '70');
  assert.equal(await errors.getByRole('img').count(), 0);
  await see(p95, '0.4 ms');
  await add({ name: 'p95_ms', value: 3000, day: dayOf(clock.now() - DAY, 'UTC') });
  await see(p95, '3,000 ms');
  await add({ name: 'p95_ms', value: 4000, day: dayOf(clock.now(), 'Pacific/Kiritimati') });
  await see(p95, '4,000 ms');

  await page
    .getByLabel('Build time: lowest 12 min, highest 18 min, latest 12 min')
    .scrollIntoViewIfNeeded();
  await auditScreen(page, 'insights-custom');
});
