import assert from 'node:assert/strict';
import { test } from 'node:test';
import { uniqBy } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object';
import { escapeRegExp } from 'es-toolkit/string';
import fc from 'fast-check';
import { hashOf } from '../../services/alerts/customers.js';
import { withWholeEvents } from '../../services/alerts/wholeEvents.js';
import { LOOPBACK_ALLOWED } from '../push/support.js';
import { startServer } from '../support/server.js';
import { plant, plantByCatalog, someCustomers } from './planting.js';
import { dumpTables, filesHolding, useEverything } from './support.js';

const SEED = 20_270_310;

// What erasing itself writes. Stacks are compared as part of their events.
const BOOKKEEPING = ['erasures', 'due_wipes', 'stacks'];
const COUNTERS = ['version', 'erasureCount', 'stackId', 'userCount'];

/** Every table's rows, with whole events. Search words follow from the texts, and are left out. */
async function readEverything(server) {
  const tables = {};
  for (const { name, rows } of await dumpTables(server)) {
    if (BOOKKEEPING.includes(name)) continue;
    const whole =
      name === 'events'
        ? (await withWholeEvents(server.ctx, rows)).map((row) => omit(row, ['body']))
        : rows;
    tables[name] = whole.map((row) => omit(row, [...COUNTERS, 'words']));
  }
  return tables;
}

/** A pattern for what identifies them in a text, written without the code under test. */
function tracesOf({ id, email, name }) {
  const traces = [email, encodeURIComponent(email), name, ...(id.length > 2 ? [id] : [])];
  return new RegExp(String.raw`\b(?:${traces.map(escapeRegExp).join('|')})\b`, 'gi');
}

function expectedWithout(customer, row) {
  const isThem = (user) => user?.id === customer.id;
  // Not structuredClone, which turns PostgreSQL's Buffers into arrays that print differently.
  const copy = JSON.parse(JSON.stringify(row));
  if (isThem(copy.event?.user)) copy.event.user = null;
  if (isThem(copy.event?.payload.user)) copy.event.payload.user = '[erased]';
  return JSON.stringify(copy).replace(tracesOf(customer), '[erased]');
}

/** The rows of `alert_customers` that are not the customer's, whose hashes are worked out afresh. */
function countsWithout({ id, email }, { projects, alert_customers: rows }) {
  const hashes = projects.flatMap(({ customerKey }) =>
    [id, email].map((name) => hashOf(customerKey, name)),
  );
  return rows.filter(({ hash }) => !hashes.includes(hash));
}

const canonical = (json) =>
  JSON.stringify(JSON.parse(json), (_key, value) =>
    value?.constructor === Object ? Object.fromEntries(Object.entries(value).sort()) : value,
  );

async function startFullWorkspace(t, customers) {
  const server = await startServer(t, { env: LOOPBACK_ALLOWED });
  const team = await server.createTeam();
  await useEverything(t, team, { user: team.owner, teammate: await team.addMember(), word: 'tin' });
  // From here on, only the erasure may change anything.
  server.ctx.wake = () => {};
  for (const customer of customers) await plant(team, customer);
  await plantByCatalog(team, customers);
  return team;
}

async function checkErasure(t, customers, which, field) {
  const { server, owner, path } = await startFullWorkspace(t, customers);
  const customer = customers[which];
  const before = await readEverything(server);

  const { id } = await owner.post(`${path}/erasures`, { identifier: customer[field] });
  await server.runJob('erasures');
  const counted = await owner.post(`/erasures/${id}/confirm`);
  for (const job of ['erasures', 'purge']) await server.runJob(job);

  const changed = {};
  for (const [table, rows] of Object.entries(await readEverything(server))) {
    const kept = table === 'alert_customers' ? countsWithout(customer, before) : before[table];
    const expected = kept.map((row) => canonical(expectedWithout(customer, row)));
    const found = rows.map((row) => canonical(JSON.stringify(row)));
    assert.deepEqual({ [table]: found.toSorted() }, { [table]: expected.toSorted() });
    const count = before[table].filter((row) => !found.includes(canonical(JSON.stringify(row))));
    const records = table === 'alert_customers' ? uniqBy(count, ({ alertId }) => alertId) : count;
    if (records.length > 0) changed[table] = records.length;
  }
  for (const { kinds } of [counted, await owner.get(`/erasures/${id}`)])
    assert.deepEqual(Object.fromEntries(kinds.map(({ kind, count }) => [kind, count])), changed);

  const surname = customer.name.split(' ')[1];
  const pieces = new RegExp(String.raw`\b(?:${customer.email.split('@')[0]}|${surname})\b`);
  for (const { name, text } of await dumpTables(server)) assert.doesNotMatch(text, pieces, name);
  assert.deepEqual(filesHolding(server, surname), []);
  await server.stop();
}

for (const field of ['email', 'id']) {
  test(`erasing by ${field} takes all of one customer from every table, and no other value`, (t) =>
    fc.assert(
      fc.asyncProperty(someCustomers, fc.nat(2), (customers, which) =>
        checkErasure(t, customers, which, field),
      ),
      { seed: SEED + field.length, numRuns: 4, endOnFailure: true },
    ));
}
