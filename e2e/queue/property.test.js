import assert from 'node:assert/strict';
import { test } from 'node:test';
import { differenceBy } from 'es-toolkit/array';
import fc from 'fast-check';
import { createDevice, FATES } from '../support/device.js';
import { startTeam } from '../../server/test/support/server.js';

// The app's own queue, run by three members against the real server over a hostile network.
// Every value that anyone writes is unique, so that each can be traced to the end.

const SEED = Number(process.env.WATCHPOST_TEST_SEED ?? 20_270_310);
const RUNS = Number(process.env.WATCHPOST_TEST_RUNS ?? 25);
const FIELDS = ['title', 'description', 'environment'];

const step = (action, weight, more) => ({
  weight,
  arbitrary: fc.record({ action: fc.constant(action), who: fc.nat(2), pick: fc.nat(5), ...more }),
});

const story = fc.array(
  fc.oneof(
    step('edit', 10, { fields: fc.subarray(FIELDS, { minLength: 1 }) }),
    step('comment', 3),
    step('create', 1),
    step('invalidEdit', 1),
    step('send', 6, { fates: fc.array(fc.constantFrom(...FATES), { maxLength: 4 }) }),
    step('sendFromTwoTabs', 1),
    step('refetch', 2),
    step('restart', 2),
    step('reapply', 2),
    step('keepTheirs', 1),
    step('archive', 1),
    step('restore', 3),
    step('retry', 4),
    step('discard', 1),
  ),
  { minLength: 30, maxLength: 60, size: 'max' },
);

async function play(team, members, steps) {
  const name = crypto.randomUUID();
  const { id: projectId } = await team.owner.post(`${team.path}/projects`, { name });
  const itemsUrl = `${team.path}/items?projectId=${projectId}`;
  await team.owner.post(`/projects/${projectId}/items`, { title: 'The first bug' });
  const devices = members.map((member) => createDevice(member, itemsUrl));
  for (const device of devices) await device.refetch();

  const written = [];
  const unique = (device, item, field) => {
    const value = `${field} ${written.length}`;
    written.push({ device, itemId: item.id, field, value, over: item[field] });
    return value;
  };
  const givenUp = [];

  for (const { action, who, pick, fields, fates } of steps) {
    const device = devices[who];
    // Mostly the oldest item, which everyone has, so that edits collide.
    const items = device.shown();
    const item = items.at(pick > 0 ? -1 : 0);
    const stuck = device.problems().filter(({ problem }) => problem.type === 'conflict');
    const conflict = stuck[pick % stuck.length];
    const refusals = device.problems().filter(({ problem }) => problem.type === 'refused');
    const refusal = refusals[pick % refusals.length];
    async function giveUp({ id }) {
      const before = device.problems();
      await device.cancel(id);
      givenUp.push(...differenceBy(before, device.problems(), (write) => write.id));
    }
    const actions = {
      edit: () =>
        device.edit(item, Object.fromEntries(fields.map((f) => [f, unique(device, item, f)]))),
      invalidEdit: () =>
        device.edit(item, { title: unique(device, item, 'title'), dueDate: `never ${pick}` }),
      comment: () => device.comment(item, unique(device, item, 'comment')),
      create() {
        const id = crypto.randomUUID();
        return device.create(projectId, { id, title: unique(device, { id }, 'created') });
      },
      send: () => device.send(fates),
      sendFromTwoTabs: device.sendFromTwoTabs,
      refetch: device.refetch,
      restart: device.restart,
      reapply: () => conflict && device.resend(conflict.id),
      keepTheirs: () => conflict && giveUp(conflict),
      archive: () => team.owner.post(`/projects/${projectId}/archive`),
      restore: () => team.owner.post(`/projects/${projectId}/restore`),
      retry: () => refusal && device.resend(refusal.id),
      discard: () => refusal && giveUp(refusal),
    };
    await actions[action]();
  }
  for (const device of devices) await device.send([]);
  return { devices, written, givenUp, itemsUrl };
}

/** Every value that the server took, once for each time that it took it. */
async function takenBy(owner, items) {
  const taken = [];
  for (const { id } of items) {
    const history = (await owner.get(`/items/${id}/history?limit=200`)).data;
    const comments = (await owner.get(`/items/${id}/comments?limit=200`)).data;
    taken.push(...history.filter(({ field }) => FIELDS.includes(field)));
    taken.push(...comments.map(({ body }) => ({ newValue: body })));
  }
  return taken;
}

test('clients agree in the end, with no write applied twice and none lost in silence', async (t) => {
  const team = await startTeam(t);
  const members = [team.owner, await team.addMember(), await team.addMember('qa')];
  const met = new Set();

  const property = fc.asyncProperty(story, async (steps) => {
    const { devices, written, givenUp, itemsUrl } = await play(team, members, steps);
    const items = (await team.owner.get(itemsUrl)).data;
    for (const device of devices) {
      await device.refetch();
      assert.deepEqual(device.shown(), items, 'a device shows something that the server lacks');
    }

    const taken = await takenBy(team.owner, items);
    const told = [...devices.flatMap((device) => device.problems()), ...givenUp];
    const timesTaken = (value) => taken.filter(({ newValue }) => newValue === value).length;
    const wasTold = (value) =>
      told.some(({ body }) => JSON.stringify(body.changes ?? body).includes(`"${value}"`));
    const writerOf = (value) => written.find((entry) => entry.value === value)?.device;

    for (const { device, itemId, field, value } of written) {
      if (field === 'created') {
        assert.ok(items.some(({ id }) => id === itemId) || wasTold(value), `${value} is missing`);
        continue;
      }
      assert.ok(!device.disputed.has(value), `${value} passed for another's`);
      assert.ok(timesTaken(value) <= 1, `${value} was applied twice`);
      const wasTypedOver = written.some((later) => later.device === device && later.over === value);
      assert.ok(timesTaken(value) || wasTold(value) || wasTypedOver, `${value} was lost`);
    }
    for (const { oldValue, newValue } of taken.filter((entry) => writerOf(entry.oldValue))) {
      const writer = writerOf(newValue);
      assert.ok(
        writer === writerOf(oldValue) || writer.hasSeen(oldValue),
        `${newValue} replaced ${oldValue} unseen`,
      );
    }
    for (const device of devices) device.met.forEach((outcome) => met.add(outcome));
  });

  await fc.assert(property, {
    seed: SEED,
    numRuns: RUNS,
    endOnFailure: true,
    includeErrorInReport: true,
  });
  assert.deepEqual([...met].sort(), [...FATES, 'conflict', 'refused'].sort());
});
