import { defineIndex, defineTable } from '../tables.js';

async function up(db) {
  await defineTable(db, 'users', {
    id: 'text',
    displayName: 'text',
    email: 'text?',
    googleId: 'text?',
    createdAt: 'time',
    deletionRequestedAt: 'time?',
  }).execute();
  await defineIndex(db, 'users', ['googleId']).unique().execute();

  await defineTable(db, 'sessions', {
    id: 'text',
    userId: 'text',
    tokenHash: 'text',
    deviceName: 'text',
    createdAt: 'time',
    lastUsedAt: 'time',
  }).execute();
  await defineIndex(db, 'sessions', ['tokenHash']).unique().execute();
  await defineIndex(db, 'sessions', ['userId']).execute();

  // `id` is the token's hash. Nothing here leads back to a person.
  await defineTable(db, 'ended_sessions', { id: 'text', expiresAt: 'time' }).execute();

  // A link with no user creates the first account.
  await defineTable(db, 'sign_in_links', {
    id: 'text',
    tokenHash: 'text',
    userId: 'text?',
    sessionId: 'text?',
    expiresAt: 'time',
  }).execute();
  await defineIndex(db, 'sign_in_links', ['tokenHash']).unique().execute();

  // Each is kept until the Google token that carried it has expired.
  await defineTable(db, 'spent_nonces', { id: 'text', expiresAt: 'time' }).execute();

  await defineTable(db, 'failed_tries', { callerHash: 'text', expiresAt: 'time' }).execute();
  await defineIndex(db, 'failed_tries', ['callerHash', 'expiresAt']).execute();

  await defineTable(db, 'workspaces', {
    id: 'text',
    name: 'text',
    ownerId: 'text',
    timeZone: 'text',
    createdAt: 'time',
    deletedAt: 'time?',
    version: 'int',
  }).execute();

  await defineTable(db, 'memberships', {
    workspaceId: 'text',
    userId: 'text',
    role: 'text',
    joinedAt: 'time',
  })
    .addPrimaryKeyConstraint('memberships_key', ['workspaceId', 'userId'])
    .execute();
  await defineIndex(db, 'memberships', ['userId']).execute();

  await defineTable(db, 'invites', {
    id: 'text',
    workspaceId: 'text',
    role: 'text',
    tokenHash: 'text',
    createdBy: 'text?',
    createdAt: 'time',
    expiresAt: 'time',
    usedAt: 'time?',
    usedBy: 'text?',
    revokedAt: 'time?',
  }).execute();
  await defineIndex(db, 'invites', ['tokenHash']).unique().execute();
  await defineIndex(db, 'invites', ['workspaceId']).execute();

  await defineTable(db, 'projects', {
    id: 'text',
    workspaceId: 'text',
    name: 'text',
    archived: 'int',
    ingestKeyHash: 'text?',
    createdAt: 'time',
    lastEventAt: 'time?',
    deletedAt: 'time?',
    version: 'int',
  }).execute();
  await defineIndex(db, 'projects', ['ingestKeyHash']).unique().execute();
  await defineIndex(db, 'projects', ['workspaceId']).execute();

  await defineTable(db, 'applied_writes', {
    userId: 'text',
    keyHash: 'text',
    requestHash: 'text',
    workspaceId: 'text?',
    recordId: 'text?',
    at: 'time',
  })
    .addPrimaryKeyConstraint('applied_writes_key', ['userId', 'keyHash'])
    .execute();

  await defineTable(db, 'secrets', { id: 'text', value: 'text' }).execute();
}

export default { name: '001-accounts', up };
