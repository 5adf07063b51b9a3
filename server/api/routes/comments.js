import { commentEdit, newComment } from '../../../rules/comments.js';
import { choice, filter } from '../../../rules/fields.js';
import { onProjectRecord } from '../../services/access/rules.js';
import { addComment, deleteComment, editComment } from '../../services/comments/changes.js';
import { commentView, listComments, readComment } from '../../services/comments/reads.js';
import { pageOf } from '../../services/views.js';
import { pagedQuery } from '../plumbing/paging.js';

const theComment = { reply: commentView, read: (ctx, call) => readComment(ctx, call.id) };

export default [
  {
    route: 'GET /items/:id/comments',
    summary: 'An item’s comments, oldest first unless sorted by newest',
    access: onProjectRecord('items', 'read'),
    query: pagedQuery({ sort: filter(choice('sort', ['oldest', 'newest'])) }),
    reply: pageOf(commentView),
    read: (ctx, call) => listComments(ctx, call.id, call.query),
  },
  {
    route: 'POST /items/:id/comments',
    summary: 'Comment on an item',
    access: onProjectRecord('items', 'editWork'),
    body: newComment,
    creates: 'comments',
    write: (tx, call) => addComment(tx, call, call.body),
    ...theComment,
  },
  {
    route: 'POST /comments/:id',
    summary: 'Edit your own comment',
    access: onProjectRecord('comments', 'editWork'),
    body: commentEdit,
    write: (tx, call) => editComment(tx, call, call.body),
    ...theComment,
  },
  {
    route: 'DELETE /comments/:id',
    summary: 'Delete your own comment',
    access: onProjectRecord('comments', 'editWork'),
    write: deleteComment,
  },
];
