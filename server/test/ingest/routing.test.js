import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startSourceTeam } from '../sources/support.js';

const thrown = (message, place = 'charge') => ({
  message,
  stack: `Error\n    at ${place} (/srv/pay.js:3:1)`,
});

// Each event with the group key that release 1.1.0 gave it.
const STORED = {
  refused: [thrown('Request failed with status code 401'), 'd15e03624a535c145ceaa40a13dba76a'],
  north: [thrown("No tenant named 'north'"), 'ec363b02c0b3a94bf834d75c0f794abd'],
  south: [thrown("No tenant named 'south'"), 'e8465ae4d51900cd784d828e4f71d183'],
  logged: [{ message: 'No plan for ana on day 3' }, 'c34ec9c73d11a0b1570d57327ede7348'],
  database: [thrown('connect ECONNREFUSED 10.0.0.5:5432'), '885bb38576b9790e32d55a813492f238'],
  command: [
    { message: 'Command failed: mysqldump -uroot -pS3cretword shop' },
    '9895cd0f6467e4d36be033d6f98f166d',
  ],
  inEurope: [
    { message: 'order 7 lost', fingerprint: ['{{ default }}', 'eu'] },
    '2581a4e85b601a9b10a544c737e36912',
  ],
};

/** A team with the alerts that 1.1.0 left, and none of their raw events. */
async function startUpgraded(t) {
  const team = await startSourceTeam(t);
  const { db } = team.server.ctx;
  const ids = {};
  for (const [name, [event, groupKey]] of Object.entries(STORED)) {
    ids[name] = await team.ingest({ ...event, fingerprint: name });
    const stored = { groupKey, fingerprintVersion: 1 };
    await db.updateTable('alerts').set(stored).where('id', '=', ids[name]).execute();
  }
  await db.deleteFrom('events').execute();
  return { ...team, ids };
}

test('an error that had an alert under 1.1.0 goes on joining it', async (t) => {
  const { owner, ingest, sendItems, alerts, ids } = await startUpgraded(t);
  for (const name of ['refused', 'north', 'south', 'north', 'database', 'command', 'inEurope'])
    assert.equal(await ingest(STORED[name][0]), ids[name], name);
  await sendItems([
    'event',
    { logentry: { message: 'No plan for %s on day %d', params: ['tom', 4] } },
  ]);
  assert.equal((await owner.get(`/alerts/${ids.logged}`)).eventCount, 2);

  assert.equal(await ingest(thrown("No tenant named 'west'")), ids.north);
  assert.equal(await ingest(thrown('connect ECONNREFUSED 10.0.0.5:5432', 'refund')), ids.database);
  assert.equal((await alerts()).length, Object.keys(STORED).length);
});

test('a code or an address that hid in such an alert opens its own, after a merge too', async (t) => {
  const { owner, ingest, ids } = await startUpgraded(t);
  const isNew = async (message) => !Object.values(ids).includes(await ingest(thrown(message)));
  assert.ok(await isNew('Request failed with status code 503'));
  assert.ok(await isNew('connect ECONNREFUSED 10.0.0.9:6379'));

  await owner.post(`/alerts/${ids.command}/merge`, { ids: [ids.refused] });
  assert.ok(await isNew('Request failed with status code 502'));
  assert.equal(await ingest(STORED.refused[0]), ids.command);
  const { pattern } = await owner.get(`/alerts/${ids.logged}/grouping`);
  assert.equal(pattern, 'No plan for ana on day <*>');
});

const NAMES = 'ash birch cedar elm fir hazel larch maple oak pine rowan willow yew'.split(' ');

for (const [manner, sendAll] of Object.entries({
  'one by one': async (ingest, events) => {
    for (const event of events) await ingest(event);
  },
  'all at once': (ingest, events) => Promise.all(events.map((event) => ingest(event))),
})) {
  test(`later variants from one place share an alert, ${manner}`, async (t) => {
    const { owner, ingest, alerts } = await startSourceTeam(t);
    const events = NAMES.map((name, nth) => thrown(`Shop ${name} has no till ${nth}`));
    await sendAll(ingest, events);
    await sendAll(ingest, events);

    const all = await alerts();
    assert.deepEqual(all.map(({ eventCount }) => eventCount).sort(), [18, 2, 2, 2, 2]);
    const shared = all.find(({ eventCount }) => eventCount === 18);
    assert.equal(shared.title, 'Shop <varies> has no till <*>');
    const { by, frames, variants } = await owner.get(`/alerts/${shared.id}/grouping`);
    assert.deepEqual([by, frames, variants.length], ['variants', ['pay charge'], 5]);
    assert.notEqual(await ingest(thrown('Shop ash has no till 1', 'refund')), shared.id);
    assert.notEqual(await ingest(thrown('Shop teak has no stock 1')), shared.id);
  });
}

test('the guard leaves fingerprints, codes, names from the code and short logs alone', async (t) => {
  const { ingest } = await startSourceTeam(t);
  for (const eventOf of [
    (name) => ({ ...thrown(`Shop ${name} is shut`), fingerprint: name }),
    (_name, nth) => thrown(`Request failed with status code ${500 + nth}`),
    (name) => thrown(`Cannot read properties of undefined (reading '${name}')`),
    (name) => ({ message: `Service ${name} is down` }),
  ]) {
    const ids = await Promise.all(NAMES.map((name, nth) => ingest(eventOf(name, nth))));
    assert.equal(new Set(ids).size, NAMES.length);
  }
});

test("an unreachable dependency's one alert lists the places", async (t) => {
  const { owner, ingest, alerts } = await startSourceTeam(t);
  const places = Array.from(
    { length: 40 },
    (_, nth) => `${NAMES[nth % 10]}In${'NESW'[Math.floor(nth / 10)]}`,
  );
  await Promise.all(
    places.map((place) => ingest(thrown('connect ECONNREFUSED 10.0.0.5:5432', place))),
  );

  const [alert, ...others] = await alerts();
  const grouping = await owner.get(`/alerts/${alert.id}/grouping`);
  assert.deepEqual([others, grouping.address, grouping.places.length], [[], '10.0.0.5:5432', 40]);
});
