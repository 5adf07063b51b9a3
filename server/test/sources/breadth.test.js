import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'es-toolkit/math';
import { stored } from './support.js';

const withKeys = (count) => Object.fromEntries(range(count).map((key) => [`k${key}`, 1]));

test('a broad object or list is cut and marked, and what is beside it stays', () => {
  const { payload } = stored({
    payload: { map: withKeys(90_000), list: range(1001), beside: { order: 7 } },
  });
  assert.deepEqual([Object.keys(payload.map).length, payload.map['…']], [1001, '89000 more']);
  assert.deepEqual(payload.list, [...range(1000), '… 1 more']);
  assert.deepEqual(payload.beside, { order: 7 });
});

test('breadth is bounded at every depth together, and in each breadcrumb', () => {
  const { payload, breadcrumbs } = stored({
    payload: { rows: Array(100).fill(withKeys(900)), last: 'kept' },
    breadcrumbs: [{ data: withKeys(900) }],
  });
  const keys = payload.rows.flatMap(Object.keys).filter((key) => key !== '…');
  assert.deepEqual([2 + 100 + keys.length, payload.last], [5000, 'kept']);
  assert.equal(breadcrumbs[0].data['…'], '700 more');
});
