import assert from 'node:assert/strict';
import { test } from 'node:test';
import { reachableStatuses } from '../items.js';
import { mentionInProgress, splitMentions } from '../mentions.js';
import { releaseProgress } from '../releases.js';

test('progress is rounded, but never up to 100', () => {
  const percentOf = ([doneCount, itemCount]) => releaseProgress({ doneCount, itemCount });
  const shares = [
    [0, 0],
    [1, 4],
    [1, 3],
    [2, 3],
    [999, 1000],
    [7, 7],
  ];
  assert.deepEqual(shares.map(percentOf), [0, 25, 33, 67, 99, 100]);
});

test('an item moves on to any later status, and back only to todo', () => {
  assert.deepEqual(reachableStatuses('in_review'), ['todo', 'in_review', 'done', 'closed']);
  assert.deepEqual(reachableStatuses('closed'), ['todo', 'closed']);
});

test('a mention is a whole name after an @, and the longest name wins', () => {
  const people = ['Ann', 'Ann Lee', 'J. (QA)', 'Ольга'].map((displayName) => ({ displayName }));
  const named = (text) =>
    splitMentions(text, people).flatMap(({ person }) => person?.displayName ?? []);
  assert.deepEqual(named('@ann lee, @Ann and @ОЛЬГА'), ['Ann Lee', 'Ann', 'Ольга']);
  assert.deepEqual(named('@J. (QA)!'), ['J. (QA)']);
  assert.deepEqual(named('@Anna, me@Ann.example, @Jx (QA), Ann'), []);
});

test('a mention is in progress after an @ that starts a word', () => {
  assert.deepEqual(mentionInProgress('Ask @Ann L'), { start: 4, typed: 'Ann L' });
  assert.equal(mentionInProgress('me@example'), null);
});
