import fc from 'fast-check';
import { TABLES } from '../../db/catalog.js';

const LETTERS = [...'bcdfghjklmnpqrstvwxz'];
const word = fc.string({ unit: fc.constantFrom(...LETTERS), minLength: 7, maxLength: 7 });

/** Customers who are easily confused: ids that occur in every sentence, and addresses that nest. */
export const someCustomers = fc
  .record({
    words: fc.uniqueArray(word, { minLength: 6, maxLength: 6 }),
    ids: fc.oneof(
      fc.shuffledSubarray(['2', '4', '15', '50'], { minLength: 3, maxLength: 3 }),
      fc.uuid().map((id) => [id, `${id}0`, `a${id}`]),
    ),
  })
  .map(({ words, ids }) =>
    [words[0], `x${words[0]}`, words[1]].map((local, at) => ({
      id: ids[at],
      email: `${local}@shop.example`,
      name: `Jo ${words[at + 3]}`,
      username: ['marketing', 'checkout', 'export'][at],
      ip: ['127.0.0.1', '10.0.2.15', '203.0.113.4'][at],
    })),
  );

const BYSTANDERS =
  'Marketing export at checkout: $2.50 since 4.2.0, HTTP/2, 15 of 50, 127.0.0.1, 10.0.2.15';

const sentence = ({ email }) => `Mail to ${email} failed. ${BYSTANDERS}`;

async function sendFromEverySource({ server, source, ingest, ingestKey }, customer) {
  const { id, email, name, username, ip } = customer;
  const message = sentence(customer);
  const stack = `Error: ${message}\n    at load (/srv/carts/${email}/cart.js:2:15)`;
  await ingest({ message: BYSTANDERS, payload: { user: customer, attempt: 2 } });
  await ingest({ message: BYSTANDERS, user: { id }, tags: { component: 'marketing' } });
  await server.client().post(`/api/1/store/?sentry_key=${ingestKey}`, {
    exception: {
      values: [
        {
          type: 'MailError',
          value: message,
          stacktrace: { frames: [{ function: 'send', context_line: `send("${email}", 2)` }] },
        },
      ],
    },
    user: { id, email, username, ip_address: ip },
    breadcrumbs: [{ message, data: { to: email.toUpperCase() } }],
    request: { url: `https://shop.example/4?to=${encodeURIComponent(email)}` },
    extra: { [email]: 4 },
  });
  await source.post('/ingest/alertmanager', {
    alerts: [
      {
        status: 'firing',
        startsAt: new Date(server.clock.now()).toISOString(),
        labels: { alertname: 'MailQueue', mailbox: email },
        annotations: { summary: message },
      },
    ],
  });
  return ingest({
    message: `${name} at ${email}`,
    fingerprint: `${email} 2`,
    stack,
    user: customer,
  });
}

/** Names the customer wherever a source or a member can. */
export async function plant(team, customer) {
  const { owner, project } = team;
  const alertId = await sendFromEverySource(team, customer);
  const title = `No invoice for ${customer.email}`;
  const body = `${customer.name} rang. ${sentence(customer)}`;
  await owner.post(`/alerts/${alertId}/notes`, { body });
  await owner.post(`/projects/${project.id}/alerts`, { title, severity: 'info' });
  const items = `/projects/${project.id}/items`;
  const bug = await owner.post(items, { type: 'bug', title, description: body, alertId });
  await owner.post(`/items/${bug.id}`, { changes: { title: BYSTANDERS, description: '' } });
  await owner.post(`/items/${bug.id}/comments`, { body });
}

/** Names them in every column that the catalog says can hold a customer, whatever writes to it. */
export async function plantByCatalog({ server, workspace, project }, customers) {
  const { db, engine } = server.ctx;
  const text = customers.map(sentence).join(' ');
  for (const { name, ownedBy, customerTexts, json } of TABLES) {
    if (customerTexts.length === 0) continue;
    const ownerId = ownedBy[0] === 'projectId' ? project.id : workspace.id;
    const { address, ...row } = await db
      .selectFrom(name)
      .select([...customerTexts, `${engine.rowAddress} as address`])
      .where(ownedBy[0], '=', ownerId)
      .executeTakeFirstOrThrow(() => new Error(`useEverything leaves ${name} empty`));
    const planted = customerTexts.map((column) => [
      column,
      json.includes(column) ? JSON.stringify({ ...JSON.parse(row[column]), text }) : text,
    ]);
    await db
      .updateTable(name)
      .set(Object.fromEntries(planted))
      .where(engine.rowAddress, '=', address)
      .execute();
  }
}
