import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dayOf } from '../rules/days.js';
import { startAiServer } from '../server/test/support/aiServer.js';
import { eventually } from '../server/test/support/waiting.js';
import { auditScreen, fill, openPhone, see, startLiveTeam, tap } from './support/browser.js';
import { comment, startOnItem, untilQueueIsEmpty } from './support/offline.js';

const valueOf = (page, label) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true }).inputValue();

test('the AI box asks before its text is left, and before a fenced draft replaces any', async (t) => {
  const draft = { title: 'Checkout hangs', description: 'Drafted', priority: 'P0', labels: [] };
  const ai = await startAiServer(t, `Here it is:\n\`\`\`json\n${JSON.stringify(draft)}\n\`\`\``);
  const { server, owner, project } = await startLiveTeam(t, { env: ai.env });
  const item = { title: draft.title, description: 'An hour’s notes', labels: ['cart'] };
  const { id } = await owner.post(`/projects/${project.id}/items`, item);
  const page = await openPhone(t, server, { as: owner, path: `items/${id}` });
  await tap(page, 'Edit');
  await fill(page, 'Describe it in your own words', 'it hangs');
  await tap(page, 'Back');
  await see(page, 'Discard your changes?');
  await tap(page, 'Cancel');

  await tap(page, 'AI assist');
  await tap(page, 'Use this draft');
  await see(page, 'The draft replaces: description, priority, labels.');
  await tap(page, 'Cancel');
  assert.equal(await valueOf(page, 'Description'), item.description);
  await tap(page, 'Use this draft');
  await tap(page, 'Replace');
  await eventually(async () => assert.equal(await valueOf(page, 'Description'), 'Drafted'));
});

test('steps outlive a change to Task, and typed text outlives its item', async (t) => {
  const { page, owner, url, path, addMember } = await startOnItem(t);
  await tap(page, 'Edit');
  await tap(page, 'Task', 'radio');
  await tap(page, 'Save');
  await eventually(async () => assert.equal((await owner.get(url)).type, 'task'));
  const edit = { changes: { stepsToReproduce: 'Add a voucher' }, base: { stepsToReproduce: null } };
  await (await addMember()).post(url, edit);
  await see(page, 'Add a voucher');

  await fill(page, 'Comment', 'Half a thought');
  await tap(page, 'Edit');
  await fill(page, 'Description', 'An hour’s notes');
  await owner.delete(url);
  await see(page, 'This task is no longer there. Your text is kept.');
  await auditScreen(page, 'item-edit-deleted');
  await tap(page, 'Save as a new task');
  await see(page, 'This item is gone');
  assert.equal(await valueOf(page, 'Comment'), 'Half a thought');
  await untilQueueIsEmpty(page);
  const [{ description, stepsToReproduce }] = (await owner.get(`${path}/items`)).data;
  assert.deepEqual([description, stepsToReproduce], ['An hour’s notes', 'Add a voucher']);
});

test('editing a second comment asks about the first', async (t) => {
  const { page } = await startOnItem(t);
  for (const words of ['One', 'Two']) await comment(page, `Comment ${words}`);
  async function edit(words) {
    await tap(page.getByTestId('comment').filter({ hasText: words }), 'Comment options');
    await tap(page, 'Edit comment');
  }
  await edit('Comment One');
  await fill(page, 'Your comment', 'Reworded');
  await edit('Comment Two');
  await tap(page.getByRole('dialog', { name: 'Discard your changes?' }), 'Cancel');
  assert.equal(await valueOf(page, 'Your comment'), 'Reworded');
});

test('a metric value replaces that day’s only when asked to', async (t) => {
  const { server, owner, project, path, clock } = await startLiveTeam(t);
  const point = { name: 'crash_free_rate', day: dayOf(clock.now(), 'UTC'), value: 98 };
  await owner.post(`/projects/${project.id}/metrics`, point);
  const values = async () => (await owner.get(`${path}/metrics`)).data.map(({ value }) => value);
  const page = await openPhone(t, server, { as: owner, path: 'metrics', timezoneId: 'UTC' });
  await tap(page, 'Add a value');
  await fill(page, 'Value (%)', '99');
  await tap(page, 'Save value');

  await see(page, /Crash-free rate already has a value for .*: 98/);
  await auditScreen(page, 'metric-taken');
  assert.deepEqual(await values(), [98]);
  await tap(page, 'Replace it');
  await eventually(async () => assert.deepEqual(await values(), [99]));
});
