import assert from 'node:assert/strict';
import { test } from 'node:test';
import { migrate, shippedMigrations } from '../../db/migrate.js';
import { inspect } from '../support/database.js';
import { scratchSettings } from '../support/process.js';

test('an upgrade finds those who had already left a workspace', async (t) => {
  await inspect(await scratchSettings(t), async (engine) => {
    const { db } = engine;
    await migrate(
      engine,
      (await shippedMigrations()).filter(({ name }) => name < '015'),
    );
    const invites = ['stayed', 'left', 'left', null].map((usedBy, n) => ({
      id: `invite ${n}`,
      workspaceId: 'acme',
      role: 'qa',
      tokenHash: `hash ${n}`,
      createdBy: 'founder',
      createdAt: 1,
      expiresAt: 2,
      usedBy,
    }));
    await db.insertInto('invites').values(invites).execute();
    const owner = { workspaceId: 'acme', userId: 'stayed', role: 'owner', joinedAt: 1 };
    await db.insertInto('memberships').values(owner).execute();

    await migrate(engine);

    const former = await db
      .selectFrom('former_members')
      .select('userId')
      .orderBy('userId')
      .execute();
    assert.deepEqual(
      former.map(({ userId }) => userId),
      ['founder', 'left'],
    );
  });
});
