import * as z from 'zod';
import { editOf } from './edits.js';
import { id, paragraph } from './fields.js';
import { LENGTHS } from './limits.js';

const MAX_MENTIONS = 50;

export const commentBody = paragraph('A comment', LENGTHS.comment);

const mentions = z
  .array(id('A mention'), 'mentions must be a list of user ids')
  .max(MAX_MENTIONS, `A comment can mention at most ${MAX_MENTIONS} people`)
  .nullish();

export const newComment = z.object({ id: id().optional(), body: commentBody, mentions });

export const commentEdit = editOf({ body: commentBody, mentions });
