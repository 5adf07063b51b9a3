import assert from 'node:assert/strict';
import { test } from 'node:test';
import { typedNumber } from '../numbers.js';

const value = typedNumber('Value');

test('a number is read as people type it', () => {
  const spellings = [
    [99.5, ['99,5', ' 99.5 ', '99.5%', '99,5 %', '+99.5', '９９.５', 99.5]],
    [1234.5, ['1,234.5', '1.234,5', '1 234,5', '1\u202f234.5']],
    [1_234_567, ['1,234,567', '1.234.567', '1 234 567']],
    [0.995, ['0,995', '.995']],
    [99.995, ['99.995']],
    [250, ['250ms', '250 MS', '250.']],
    [-3, ['-3', '−3']],
  ];
  for (const [expected, texts] of spellings) {
    for (const text of texts) assert.equal(value.parse(text), expected, text);
  }
});

test('an ambiguous or unreadable number gets a message', () => {
  const messageFor = (text) => value.safeParse(text).error.issues[0].message;
  assert.equal(messageFor('1,250'), 'Value could be 1250 or 1.250. Type one of those');
  for (const text of ['', '%', 'fast', '1.5 s', '1,2,3', '12 34', '0x10', '9'.repeat(400), null]) {
    assert.equal(messageFor(text), 'Value must be a number, such as 99.5', text);
  }
});
