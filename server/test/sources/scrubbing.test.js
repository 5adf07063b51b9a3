import assert from 'node:assert/strict';
import { test } from 'node:test';
import { withWholeEvents } from '../../services/alerts/wholeEvents.js';
import { startSourceTeam, stored } from './support.js';

const scrubbed = (message) => stored({ message }).message;

test('values under keys that name a secret are filtered, whole', () => {
  const keys =
    `password PASSWORD db_password userPassword passwd MYSQL_PWD client_secret clientSecret token
    accessToken refresh_token csrftoken api_key apiKey APIKey X-Api-Key HTTP_X_API_KEY apikey auth
    Authorization proxy-authorization Cookie set-cookie cookies session_id sessionId JSESSIONID
    PHPSESSID connect.sid privateKey AWS_SECRET_ACCESS_KEY credentials password2 user[password]
    php-auth-pw Ocp-Apim-Subscription-Key x-functions-key APP_KEY X-Amz-Signature`.split(/\s+/);
  for (const key of keys) {
    const { payload, tags } = stored({
      payload: { deep: [{ [key]: { a: 'b' } }], pairs: [[key, 'b']], [key]: 1234 },
      tags: { [key]: 'b' },
    });
    const filtered = { [key]: '[Filtered]' };
    assert.deepEqual(payload, { deep: [filtered], pairs: [[key, '[Filtered]']], ...filtered }, key);
    assert.deepEqual(tags, filtered, key);
  }
});

test('keys that only look like it stay', () => {
  const keys =
    'author authority auth_provider tokenizer max_tokens secretary passenger key session';
  const payload = Object.fromEntries(keys.split(' ').map((key) => [key, 'kept']));
  assert.deepEqual(stored({ payload }).payload, payload);
  assert.deepEqual(stored({ payload: { hasToken: false } }).payload, { hasToken: false });
});

test('secrets inside text are filtered, and the rest of it stays', () => {
  for (const [text, expected] of [
    ['sent Bearer abc.DEF-123 twice', 'sent Bearer [Filtered] twice'],
    ['sent bearer hunter', 'sent bearer [Filtered]'],
    ['sent Bearer token-abc', 'sent Bearer [Filtered]'],
    ['Authorization: Basic dXNlcjpwYXNz\nHost: a', 'Authorization: [Filtered]\nHost: a'],
    ['Cookie: a=1; b=2\nHost: a', 'Cookie: [Filtered]\nHost: a'],
    ['postgres://app:p@ss#1@db:5432/shop down', 'postgres://[Filtered]@db:5432/shop down'],
    ['redis://:hunter2@cache', 'redis://[Filtered]@cache'],
    ['GET /a?access_token=abc&page=2', 'GET /a?access_token=[Filtered]&page=2'],
    ['Server=db;Password=hunter2;Port=1', 'Server=db;Password=[Filtered];Port=1'],
    ['{"password": "a \\"b\\" c", "n": 1}', '{"password": "[Filtered]", "n": 1}'],
    ['{\\"api_key\\":\\"abc\\"}', '{\\"api_key\\":\\"[Filtered]\\"}'],
    ["{'secret' => 'a b'}", "{'secret' => '[Filtered]'}"],
    ['token: a1b2 was refused', 'token: [Filtered] was refused'],
    ['password: hunter was wrong', 'password: [Filtered] was wrong'],
    [
      '{"credentials": {"a": "b"}, "token": ["c"]}',
      '{"credentials": [Filtered], "token": [Filtered]}',
    ],
    ['login(pwd=abc)', 'login(pwd=[Filtered])'],
    ['token=[Filtered]&a=1', 'token=[Filtered]&a=1'],
    ['bad eyJhbGciOiJIUzI1.eyJzdWIiOiIxMjM0.c2ln here', 'bad [Filtered] here'],
    ['a -----BEGIN RSA PRIVATE KEY-----\nMII\n-----END RSA PRIVATE KEY----- b', 'a [Filtered] b'],
    ['a -----BEGIN PRIVATE KEY-----\nMII, cut short', 'a [Filtered]'],
    ['card 4111 1111 1111 1111 declined', 'card [Filtered] declined'],
    ['card-5500-0000-0000-0004.', 'card-[Filtered].'],
    ['4111111111111111 and 3782 822463 10005', '[Filtered] and [Filtered]'],
  ]) {
    assert.equal(scrubbed(text), expected);
  }
  assert.deepEqual(stored({ payload: { n: 4111111111111111 } }).payload, { n: '[Filtered]' });
});

test('secrets are filtered as each language and tool prints them', () => {
  const token = 'a1B2'.repeat(11);
  for (const text of [
    'Config { user: "app", password: Some("§") }',
    'Login(token: Optional("§"))',
    "connect(password=b'§')",
    'user%5Bpassword%5D=§&user%5Bpassword_confirmation%5D=§&commit=Save',
    '/login?next=%2Freset%3Ftoken%3D§&a=1',
    '#<User id: 1, password_digest: "§">',
    'DB_PASS=§ SECRET_KEY_BASE=§ rails s',
    'dial app:§@tcp(db:3306)/shop',
    'jdbc:oracle:thin:§@db:1521',
    'AccountName=shop;AccountKey=§;EndpointSuffix=a',
    'https://a.example.com/b?sv=1&sig=§',
    'https://a.example.com/b?X-Amz-Expires=60&X-Amz-Signature=§',
    '<a><wsse:Password Type="text">§</wsse:Password><apiKey>§</apiKey></a>',
    'Command failed: psql --db-password § --quiet',
    'Invalid API Key sk_live_§',
    'GET https://maps.example.com/?key=AIza§&q=1',
    'POST https://hooks.slack.com/services/§',
    'POST https://watchpost.example.com/heartbeats/§',
  ]) {
    assert.equal(scrubbed(text.replaceAll('§', token)), text.replaceAll('§', '[Filtered]'));
  }
  assert.doesNotMatch(scrubbed(`Key (token)=(${token}) already exists`), /a1B2/);
  const { payload } = stored({ payload: { argv: ['job.py', '--password', token, '-v'] } });
  assert.deepEqual(payload.argv, ['job.py', '--password', '[Filtered]', '-v']);
});

test('text that only speaks of secrets stays', () => {
  for (const text of [
    'SyntaxError: Unexpected token < in JSON at position 0',
    "Unexpected token: '}'",
    'JsonWebTokenError: jwt malformed',
    'Missing bearer token.',
    'ExpiredToken: The security token has expired',
    'cannot read secret: connection refused',
    'Bad token: expired',
    'The password is too short',
    'order 4111111111111112 at 1799216339478 took 0.4111111111111111 s',
    'mail https://example.com/?to=ann@example.com',
    'at Token::parse (auth/token.js:10:3)',
    'if (token == null)',
    "Access denied for user 'app'@'web' (using password: YES)",
    'The option --token is required',
    'usage: login <token> <b>now</b>',
    'GET /heartbeats/3fa85f64-5717-4562-b3fc-2c963f66afa6',
  ]) {
    assert.equal(scrubbed(text), text);
  }
});

test('a line of source loses only its literals', () => {
  const frames = [{ code: 'const token = readToken();', before: ['  password = "hunter2"'] }];
  const [{ code, before }] = stored({ exceptions: [{ frames }] }).exceptions[0].frames;
  assert.deepEqual([code, before], [frames[0].code, ['  password = "[Filtered]"']]);
});

test('a secret that straddles a cut does not survive in half', () => {
  const { title, message } = stored({ message: `${'x'.repeat(8175)} http://a:hunter2hunter2@b` });
  assert.doesNotMatch(title + message, /hunter/);
});

test('no secret reaches any table, from any field', async (t) => {
  const { server, ingest, sendItems } = await startSourceTeam(t);
  const leak = 'password=hunter2';
  const everywhere = (keys) => Object.fromEntries(keys.split(' ').map((key) => [key, leak]));
  await ingest({
    ...everywhere('message title stack fingerprint environment release eventId other'),
    tags: { component: leak, [leak]: 'a' },
    payload: { a: [leak], [leak]: 1, form: [{ name: 'password', value: 'hunter2' }] },
  });
  const frame = { ...everywhere('function filename'), vars: { a: 'hunter2' } };
  await sendItems([
    'event',
    {
      ...everywhere('transaction server_name logger'),
      logentry: { message: 'as %(token)s', params: { token: 'hunter2' } },
      exception: [{ ...everywhere('type value'), stacktrace: { frames: [frame] } }],
      breadcrumbs: [{ ...everywhere('message category'), data: { token: 'hunter2' } }],
      request: { ...everywhere('url query_string data cookies'), headers: [['Cookie', 'hunter2']] },
      user: everywhere('id username'),
      extra: everywhere('a'),
      contexts: { a: everywhere('b') },
    },
  ]);

  const { db } = server.ctx;
  const events = await db.selectFrom('events').selectAll().execute();
  assert.equal(events.length, 2);
  const rows = await withWholeEvents(server.ctx, events);
  for (const { name } of await db.introspection.getTables()) {
    if (!name.startsWith('search_index'))
      rows.push(await db.selectFrom(name).selectAll().execute());
  }
  assert.doesNotMatch(JSON.stringify(rows), /hunter2/);
});

test('a command printed as a list, and a link inside a query, lose their secrets too', () => {
  const token = '9f86d081884c7d659a2feaa0c55ad015a3bf4f1b';
  for (const text of [
    "Command '['mysqldump', '-uroot', '-pSECRET', 'shop']' returned non-zero exit status 2.",
    "['curl', '-u', 'admin:SECRET', 'https://a.example']",
    '["docker","login","-p","SECRET"]',
    "['sshpass', '-p', 'SECRET', 'ssh', '-p', '22']",
    "['restore', '--password', 'SECRET']",
    '/login?next=%2Fpassword%2Freset%2FSECRET&a=1',
  ])
    assert.equal(scrubbed(text.replace('SECRET', token)), text.replace('SECRET', '[Filtered]'));
  for (const text of ["['mysql', '-p', 'shop']", "['mysql', '-p']", `/a?to=%2fcommits%2f${token}`])
    assert.equal(scrubbed(text), text);
});
