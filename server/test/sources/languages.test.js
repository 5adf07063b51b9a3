// Events shaped as each language's Sentry SDK builds them, going by its source.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readSentryEvent } from '../../sources/sentry/event.js';
import { prepare } from './support.js';

const read = (platform, ...values) => prepare(readSentryEvent({ platform, exception: { values } }));
const alertsOf = (...events) => new Set(events.map(({ groupKey }) => groupKey)).size;

/** Frames innermost first, as a person reads them. */
const at = (...frames) => ({ frames: frames.reverse() });

test('Go: a wrapped error is the outer one, placed by its own code and not by a dependency', () => {
  const dependency = ['Fire', 'fire', 'log'].map((name) => ({
    function: name,
    abs_path: '/go/pkg/mod/github.com/sirupsen/logrus@v1.9.3/entry.go',
    in_app: true,
  }));
  const from = (name) =>
    read(
      'go',
      { type: '*errors.errorString', value: 'EOF', mechanism: { exception_id: 0 } },
      {
        type: '*fmt.wrapError',
        value: 'charge order 7: EOF',
        mechanism: { exception_id: 1, parent_id: 0 },
        stacktrace: at(...dependency, { function: name, abs_path: '/app/pay.go', in_app: true }),
      },
    );
  assert.equal(from('Charge').title, '*fmt.wrapError: charge order 7: EOF');
  assert.equal(alertsOf(from('Charge'), from('Retry')), 2);
});

test("Java: a framework's wrapper is placed by its cause, past a driver's frames", () => {
  const frame = (module, name) => ({ module, function: name, filename: 'Any.java' });
  const driver = ['a', 'b', 'c'].map((name) => frame('org.postgresql.core.Query', `run_${name}`));
  const from = (name) =>
    read(
      'java',
      { type: 'PSQLException', stacktrace: at(...driver, frame('com.shop.Orders', name)) },
      {
        type: 'ServletException',
        value: 'Request processing failed',
        stacktrace: at(frame('org.springframework.web.servlet.FrameworkServlet', 'service')),
      },
    );
  assert.equal(alertsOf(from('save'), from('save'), from('cancel')), 2);
});

test("Ruby: the type is said once, and a record's values do not split an alert", () => {
  const type = 'NoMethodError';
  const from = (name, method = 'totl') =>
    read('ruby', {
      type,
      value: `undefined method '${method}' for #<User name: "${name}"> (${type})\nDid you mean?  total`,
    });
  const { title, message } = from('Ann');
  assert.equal(title, `NoMethodError: undefined method 'totl' for #<User name: "Ann">`);
  assert.equal(message, `${title}\nDid you mean?  total`);
  assert.equal(alertsOf(from('Ann'), from('Bob'), from('Bob', 'pric')), 2);
});

test("PHP and others: a database's quoted values do not split an alert", () => {
  for (const valueOf of [
    (name, key) =>
      `SQLSTATE[23000]: 1062 Duplicate entry '${name}' for key '${key}' (Connection: mysql, SQL: insert into users values (${name}))`,
    (name, key) =>
      `ERROR: duplicate key value violates unique constraint "${key}"\n  Detail: Key (name)=(${name}) already exists.`,
  ]) {
    const from = (...words) => read('php', { type: 'QueryException', value: valueOf(...words) });
    assert.equal(alertsOf(from('ann', 'login'), from('bob', 'login'), from('bob', 'slug')), 2);
  }
});

test('Cocoa: an NSError is told by its code, in whatever language it is described', () => {
  const type = 'NSURLErrorDomain';
  const from = (code, NSLocalizedDescription) =>
    read('cocoa', {
      type,
      value: `Code: ${code}`,
      mechanism: { meta: { ns_error: { domain: type, code } }, data: { NSLocalizedDescription } },
    });
  const timedOut = from(-1001, 'The request timed out.');
  assert.equal(timedOut.title, 'NSURLErrorDomain: The request timed out. (Code: -1001)');
  assert.equal(alertsOf(timedOut, from(-1001, 'Zeitüberschreitung.')), 1);
  assert.equal(alertsOf(from(-1001), from(-1202)), 2);
});

test('React Native: one bug on Android and iOS is one alert', () => {
  const from = (filename) =>
    read('javascript', {
      type: 'TypeError',
      value: "Cannot read property 'total' of undefined",
      stacktrace: at({ function: 'Cart', filename, in_app: true }),
    });
  assert.equal(alertsOf(from('app:///index.android.bundle'), from('app:///main.jsbundle')), 1);
});
