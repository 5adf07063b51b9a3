import { defineIndex, defineTable } from '../tables.js';

const defineDueIndex = (db, table) =>
  defineIndex(db, table, ['dueAt']).where('dueAt', 'is not', null).execute();

async function defineSettings(db) {
  await defineTable(db, 'push_preferences', {
    userId: 'text',
    minSeverity: 'text',
    quietStart: 'text?',
    quietEnd: 'text?',
    timeZone: 'text',
    reminders: 'int',
  })
    .addPrimaryKeyConstraint('push_preferences_key', ['userId'])
    .execute();

  // Each row names a project or an environment.
  await defineTable(db, 'push_opt_outs', {
    id: 'text',
    userId: 'text',
    workspaceId: 'text',
    projectId: 'text?',
    environment: 'text?',
  }).execute();
  await defineIndex(db, 'push_opt_outs', ['userId']).execute();

  // A device, which lasts as long as its session, or a channel.
  await defineTable(db, 'push_destinations', {
    id: 'text',
    userId: 'text',
    kind: 'text',
    sessionId: 'text?',
    // A URL, an e-mail address, or the hash of a device's token.
    address: 'text',
    // A webhook's signing secret, an ntfy access token, or the code that confirms an address.
    secret: 'text?',
    createdAt: 'time',
    confirmedAt: 'time?',
    lastSuccessAt: 'time?',
    // Why the last try failed, and null again after a success.
    lastError: 'text?',
  }).execute();
  await defineIndex(db, 'push_destinations', ['userId']).execute();
  await defineIndex(db, 'push_destinations', ['sessionId']).unique().execute();
}

async function defineOutbox(db) {
  // One row, which a transaction updates to have the outbox to itself.
  await defineTable(db, 'push_turn', { id: 'text' }).execute();
  await db.insertInto('push_turn').values({ id: 'outbox' }).execute();

  await defineTable(db, 'push_causes', {
    id: 'text',
    workspaceId: 'text',
    projectId: 'text',
    alertId: 'text',
    cause: 'text',
    critical: 'int',
    wasAcknowledged: 'int',
    at: 'time',
  }).execute();
  await defineIndex(db, 'push_causes', ['critical', 'workspaceId', 'at']).execute();
  await defineIndex(db, 'push_causes', ['alertId']).execute();

  // What one member is owed about one alert, as of its latest cause. See rules/pushPlan.js.
  await defineTable(db, 'push_pages', {
    alertId: 'text',
    userId: 'text',
    workspaceId: 'text',
    projectId: 'text',
    cause: 'text',
    causeAt: 'time',
    wasAcknowledged: 'int',
    // skipped, held, waiting, queued or sent
    state: 'text',
    reason: 'text?',
    dueAt: 'time?',
    // The latest push to name the alert. An earlier one that is still being tried leaves it out.
    pushId: 'text?',
    // When a destination last took it, from which the 10 minutes count.
    sentAt: 'time?',
    remindersSent: 'int',
    remindsAgain: 'int',
  })
    .addPrimaryKeyConstraint('push_pages_key', ['alertId', 'userId'])
    .execute();
  await defineDueIndex(db, 'push_pages');
  await defineIndex(db, 'push_pages', ['pushId']).where('pushId', 'is not', null).execute();
  await defineIndex(db, 'push_pages', ['causeAt']).execute();

  await defineTable(db, 'pushes', {
    id: 'text',
    userId: 'text',
    workspaceId: 'text?',
    // alert, reminder, summary, mention, assignment, test or confirmation
    kind: 'text',
    // Why a summary's alerts travel together: storm or quiet.
    bundle: 'text?',
    critical: 'int',
    // What a mention or an assignment is about.
    projectId: 'text?',
    itemId: 'text?',
    alertId: 'text?',
    actorId: 'text?',
    createdAt: 'time',
    takenAt: 'time?',
  }).execute();
  await defineIndex(db, 'pushes', ['userId', 'createdAt']).execute();

  await defineTable(db, 'push_deliveries', {
    id: 'text',
    pushId: 'text',
    destinationId: 'text',
    userId: 'text',
    workspaceId: 'text?',
    // waiting, held, sending, missed (by a device), sent, dropped or failed
    state: 'text',
    attempts: 'int',
    createdAt: 'time',
    // The next try. While sending, the time after which the sender is taken to have died.
    dueAt: 'time?',
    sentAt: 'time?',
    error: 'text?',
  }).execute();
  await defineDueIndex(db, 'push_deliveries');
  await defineIndex(db, 'push_deliveries', ['pushId']).execute();
  await defineIndex(db, 'push_deliveries', ['destinationId', 'state']).execute();
}

async function up(db) {
  await defineSettings(db);
  await defineOutbox(db);
}

export default { name: '007-push', up };
