import { arrangeAfresh, arrangeInPlace } from '../src/utils/steadyRows';

const BEFORE = '2027-03-10T09:00:00.000Z';
const AS_OF = '2027-03-10T10:00:00.000Z';
const AFTER = '2027-03-10T11:00:00.000Z';

const alert = (id, more) => ({
  id,
  severity: 'error',
  status: 'open',
  escalatedAt: BEFORE,
  ...more,
});
const [a, b, c] = ['a', 'b', 'c'].map((id) => alert(id));

const shown = arrangeAfresh({ alerts: [a, b], asOf: AS_OF, total: 2 });

const after = (previous, alerts, more) =>
  arrangeInPlace(previous, {
    alerts,
    asOf: AFTER,
    total: alerts.length,
    hasMore: false,
    ownIds: new Set(),
    belongs: ({ status }) => status === 'open',
    ...more,
  });

const idsOf = ({ places }) =>
  places.filter(({ isHidden }) => !isHidden).map((place) => place.alert.id);

test('a new order and a next page move no row, and leave nothing to offer', () => {
  const next = after(shown, [b, a, c]);
  expect(idsOf(next)).toEqual(['a', 'b', 'c']);
  expect(next.isBehind).toBe(false);
});

test('new alerts wait and are counted, also those beyond the loaded page', () => {
  const storm = ['x', 'y'].map((id) => alert(id, { escalatedAt: AFTER }));
  const next = after(shown, storm, { hasMore: true, total: 202 });
  expect(idsOf(next)).toEqual(['a', 'b']);
  expect(next).toMatchObject({ unseen: 200, asOf: AS_OF, total: 2 });
});

test('a row that a teammate resolved stays, marked as having left', () => {
  const next = after(after(shown, [{ ...a, status: 'resolved' }, b]), [b]);
  expect(next.places[0]).toMatchObject({ hasLeft: true, alert: { status: 'resolved' } });
  expect(next).toMatchObject({ isBehind: true, unseen: 0 });
});

test('a row that this device resolved goes for good, or returns to its place on Undo', () => {
  const queued = after(shown, [b], { ownIds: new Set(['a']) });
  expect(idsOf(after(queued, [b]))).toEqual(['b']);
  expect(idsOf(after(queued, [b, a]))).toEqual(['a', 'b']);
});
