import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isLoopback, originOf } from '../accounts.js';

test('a server’s address is read as people type or paste it', () => {
  const origins = {
    ' Watchpost.Example.com/ ': 'https://watchpost.example.com',
    'HTTPS://watchpost.example.com:443/app/sign-in#link=x': 'https://watchpost.example.com',
    'http://build-box:4400': 'http://build-box:4400',
    '192.168.1.20:4400': 'http://192.168.1.20:4400',
    'localhost:4400/app/': 'http://localhost:4400',
    '[::1]:4400': 'http://[::1]:4400',
    '': undefined,
    'two words': undefined,
    'ftp://example.com': undefined,
    'https://trusted.example@other.example': undefined,
  };
  for (const [typed, origin] of Object.entries(origins))
    assert.equal(originOf(typed), origin, typed);
});

test('only this machine’s own addresses are loopback', () => {
  const own = [
    'http://127.0.0.1:4400',
    'http://localhost',
    'http://[::1]:80',
    'http://a.localhost',
  ];
  const others = [
    'http://192.168.1.20:4400',
    'https://localhost.example.com',
    'http://127.0.0.1.example',
  ];
  assert.deepEqual([...own, ...others].filter(isLoopback), own);
});
