import * as z from 'zod';
import { FORMER_MEMBER } from '../../../rules/permissions.js';
import { notFound } from '../../core/errors.js';
import { readPage } from '../../db/paging.js';
import { time } from '../views.js';
import { mentionedIds, toReadableBody } from './storedBody.js';

export const commentView = z.object({
  id: z.string(),
  itemId: z.string(),
  authorId: z.string().nullable(),
  authorName: z.string(),
  body: z.string(),
  mentions: z.array(z.string()),
  mentioned: z.array(z.object({ userId: z.string(), displayName: z.string() })),
  createdAt: time,
  editedAt: time.nullable(),
  version: z.number(),
});

async function namesOf({ db }, ids) {
  if (ids.length === 0) return new Map();
  const users = await db
    .selectFrom('users')
    .select(['id', 'displayName'])
    .where('id', 'in', [...new Set(ids)])
    .where('deletionRequestedAt', 'is', null)
    .execute();
  return new Map(users.map(({ id, displayName }) => [id, displayName]));
}

/** Rows of `comments` as `commentView` needs them, with everyone's current name. */
async function withNames(ctx, comments) {
  const ids = comments.flatMap(({ authorId, body }) => [authorId, ...mentionedIds(body)]);
  const names = await namesOf(ctx, ids.filter(Boolean));
  return comments.map((comment) => {
    const mentions = mentionedIds(comment.body).filter((id) => names.has(id));
    return {
      ...comment,
      authorName: names.get(comment.authorId) ?? FORMER_MEMBER,
      body: toReadableBody(comment.body, names),
      mentions,
      mentioned: mentions.map((userId) => ({ userId, displayName: names.get(userId) })),
    };
  });
}

export async function readComment(ctx, id) {
  const row = await ctx.db
    .selectFrom('comments')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('That comment'));
  return (await withNames(ctx, [row]))[0];
}

export async function listComments(ctx, itemId, query) {
  const comments = ctx.db.selectFrom('comments').selectAll().where('itemId', '=', itemId);
  const order = [['position', query.sort === 'newest' ? 'desc' : 'asc']];
  const page = await readPage(comments, order, query);
  return { ...page, data: await withNames(ctx, page.data) };
}
