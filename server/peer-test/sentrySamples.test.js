// Replays requests recorded from real SDKs, and public events of other languages. Neither is part
// of this repository: WATCHPOST_TEST_SAMPLES names the folder that holds them.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { sha256 } from '../core/tokens.js';
import { postRaw, startSourceTeam } from '../test/sources/support.js';

const SAMPLES = process.env.WATCHPOST_TEST_SAMPLES;
assert.ok(SAMPLES, 'Set WATCHPOST_TEST_SAMPLES to the folder with captures/ and public-events/');

const RECORDED_KEY = '0123456789abcdef0123456789abcdef';
const NO_REDUCE = "TypeError: Cannot read properties of undefined (reading 'reduce')";
const NOTHING = {};
const TIMED = { isTimed: true };
const CHECKED_IN = { monitors: 1 };
const alert = (title, severity = 'error') => ({ title, severity });

// A title may go on after what is given here.
const CAPTURES = {
  'browsersdk-event': alert(NO_REDUCE),
  'browsersdk-session-ok': { crashFree: 100 },
  'browsersdk-session-unhandled': { crashFree: 0 },
  'node-attachment': alert('Zahlung fehlgeschlagen: ü € 支付'),
  'node-big-gzip': alert(NO_REDUCE),
  'node-chained': alert('Error: could not charge order 1234'),
  'node-checkin-1-start': CHECKED_IN,
  'node-checkin-2-ok': CHECKED_IN,
  'node-checkin-3-start': CHECKED_IN,
  'node-checkin-4-error': { ...CHECKED_IN, ...alert('Heartbeat down: send-invoices') },
  'node-client-report': NOTHING,
  'node-crash-event': alert(NO_REDUCE, 'critical'),
  'node-crash-session': { crashFree: 0 },
  'node-error': alert(NO_REDUCE),
  'node-fingerprint-default': alert('Error: could not charge order 2'),
  'node-fingerprint': alert('Error: could not charge order 1', 'critical'),
  'node-http-handled-event': alert('Error: could not charge order 7'),
  'node-http-unhandled-event': alert(NO_REDUCE),
  'node-log': NOTHING,
  'node-message': alert('Disk 91% full on /data', 'warning'),
  'node-parameterized': alert('Order 1234 is stuck', 'info'),
  'node-rejection-event': alert('Error: nobody awaited this'),
  'node-rejection-session': { crashFree: 0 },
  'node-session-errored-1-ok': { crashFree: 100 },
  'node-session-errored-2-event': alert(NO_REDUCE),
  'node-session-errored-3-exited': NOTHING,
  'node-session-ok': { crashFree: 100 },
  'node-sessions-aggregate': { crashFree: 75 },
  'node-span-stream': TIMED,
  'node-transaction': TIMED,
  'node-tunnel': alert('sent through a tunnel'),
  'node10-transaction': TIMED,
  'python-chained': alert('ValueError: cannot price order 1234'),
  'python-crash-event': alert('ValueError: cannot price order 99'),
  'python-crash-session': { crashFree: 0 },
  'python-exception': alert('ZeroDivisionError: division by zero'),
  'python-logging': alert('Payment pay_981 failed after 3 tries'),
  'python-message': alert('Nightly import finished late', 'info'),
  'python-transaction': TIMED,
  'raven-store': alert('TypeError'),
};

const PUBLIC_EVENTS = {
  'android-anr': alert('ApplicationNotResponding: Application Not Responding'),
  'android-exception': alert('Exception: This is a test.'),
  'android-ndk': alert('SIGSEGV: Segfault', 'critical'),
  'browser-angular': alert('Error: Http failure response'),
  'browser-context': alert('Error: Error with context'),
  'browser-exception-fallback': alert('Error: Loading chunk 158 failed.'),
  'browser-minified': alert('Error: Sentry Test Error'),
  'browser-no-timestamp': alert('Error: blarg'),
  'browser-same-bug-chrome': alert('Error: bad'),
  'browser-same-bug-firefox': alert('Error: bad'),
  'browser-same-bug-safari': alert('Error: bad'),
  'browser-span-v1': NOTHING,
  'cocoa-objc': alert('EXC_BAD_ACCESS: Exception 1'),
  'cocoa-small': alert('EXC_BAD_ACCESS'),
  'cocoa-swift': alert('SIGABRT: Signal 6'),
  'dotnet-aspnet-default-fingerprint': alert('System.Exception: sync exception'),
  'dotnet-aspnet': alert('System.DivideByZeroException: Attempted to divide by zero.'),
  'dotnet-serilog-tag-pairs': alert('[API] Fout tijdens verbinden: "api'),
  'dotnet-unity': alert('NullReferenceException: Object reference not set'),
  'elixir-error': alert('UndefinedFunctionError: function FakeModule'),
  'go-error': alert('*os.PathError: open ./test.txt'),
  'go-logentry-string': alert('myMessageIsWronglyAString: event.message'),
  'go-message': alert('I am the GO SDK'),
  'go-minimal': alert('Unknown error'),
  'java-chained': alert('LifecycleException: Failed to start component'),
  'java-exception-message-object': alert('TiktokBusinessException: Failed to communicate'),
  'java-message': alert('Error getting videos'),
  'java-spring-message': alert('Started SentryDemoApplication', 'info'),
  'java-spring-transaction': TIMED,
  'php-error': alert('Exception: This will be captured by Sentry New Line'),
  'php-laravel-anonymous': alert('Exception: LARAVEL TEST'),
  'php-laravel-transaction': TIMED,
  'php-message': alert('My raw message with interpreted strings'),
  'php-statsd': NOTHING,
  'python-django-fingerprint': alert('Exception: something 9'),
  'python-exception-group': alert('ExceptionGroup: nested'),
  'python-fingerprint-int': alert('SoftTimeLimitExceeded'),
  'python-logging': alert('This is a warning: warning', 'warning'),
  'sentry-cli': alert('Lorem ipsum dolor'),
};

const filesIn = (folder) =>
  readdirSync(join(SAMPLES, folder)).filter((file) => /\.(json|envelope)$/.test(file));
const nameOf = (file) => file.split('.')[0];

function replayCapture({ server }, file) {
  const recorded = readFileSync(join(SAMPLES, 'captures', file), 'utf8');
  const { path, headers, bodyBase64 } = JSON.parse(recorded);
  const { host: _, ...sent } = headers;
  // A tunnel passes the body on to the envelope route.
  const url = server.url + path.replace('/tunnel', '/api/1/envelope/');
  return postRaw(url, Buffer.from(bodyBase64, 'base64'), sent);
}

function replayPublicEvent({ server }, file) {
  let body = readFileSync(join(SAMPLES, 'public-events', file), 'utf8');
  const isParts = file.endsWith('.parts.json');
  if (isParts) {
    // Their lengths are those of the bytes that were sent, before they were stored as JSON.
    const lines = JSON.parse(body).map(({ length: _, ...part }) => JSON.stringify(part));
    body = lines.join('\n');
  }
  // Some name the project that they were first sent to.
  body = body.replace(/^(.*"dsn":"https?:(?:\\?\/){2})\w+/, `$1${RECORDED_KEY}`);
  const route = isParts || file.endsWith('.envelope') ? 'envelope' : 'store';
  return postRaw(`${server.url}/api/1/${route}/?sentry_key=${RECORDED_KEY}`, body);
}

/** A project with the recorded key, on the day of the recording. */
async function startRecordedTeam(t) {
  const team = await startSourceTeam(t, { now: '2027-01-06T06:30:00Z' });
  const ingestKeyHash = sha256(RECORDED_KEY);
  await team.server.ctx.db.updateTable('projects').set({ ingestKeyHash }).execute();
  return team;
}

/** Says what the last request left behind, and clears it for the next. */
async function takeOutcome({ server, alerts, crashFree, p95 }, expected) {
  const { db } = server.ctx;
  const [opened, ...others] = await alerts();
  assert.deepEqual(others, []);
  const sessions = (await crashFree()).overall;
  const monitors = await db.deleteFrom('monitors').returning('id').execute();
  const isRecognised = opened?.title.startsWith(expected?.title);
  const outcome = {
    ...(opened && alert(isRecognised ? expected.title : opened.title, opened.severity)),
    ...(sessions !== null && { crashFree: sessions }),
    ...((await p95()).overall > 0 && TIMED),
    ...(monitors.length > 0 && { monitors: monitors.length }),
  };
  for (const table of ['alerts', 'event_ids', 'health_days']) await db.deleteFrom(table).execute();
  return outcome;
}

async function checkAll(t, files, replay, expected) {
  const team = await startRecordedTeam(t);
  const outcomes = {};
  for (const file of files) {
    const { status, body } = await replay(team, file);
    assert.equal(status, 200, `${file}: ${body.detail}`);
    outcomes[nameOf(file)] = await takeOutcome(team, expected[nameOf(file)]);
  }
  assert.deepEqual(outcomes, expected);
  assert.deepEqual(await team.refusals(), {});
}

test('every recorded Sentry request gives its alert, its metric or nothing', (t) => {
  const files = filesIn('captures').filter((file) => !file.startsWith('alertmanager'));
  return checkAll(t, files, replayCapture, CAPTURES);
});

test('every public event gives its alert, its metric or nothing', (t) =>
  checkAll(t, filesIn('public-events'), replayPublicEvent, PUBLIC_EVENTS));

test('one bug seen in Chrome, Firefox and Safari is one alert', async (t) => {
  const team = await startRecordedTeam(t);
  for (const browser of ['chrome', 'firefox', 'safari']) {
    await replayPublicEvent(team, `browser-same-bug-${browser}.json`);
  }
  assert.deepEqual(
    (await team.alerts()).map(({ eventCount }) => eventCount),
    [3],
  );
});
