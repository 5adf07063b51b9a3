import { hash } from 'node:crypto';
import { PHONE_APP_URL } from '../../../rules/accounts.js';

// Google puts its answer in the fragment, which never reaches a server. This page hands it to one
// of two fixed places, and never to an address from the request.
const script = `
const answer = new URLSearchParams(location.hash.slice(1));
const path = '/sign-in#' + new URLSearchParams({ google: answer.get('id_token') ?? '' });
if (answer.get('state') === 'phone') {
  history.replaceState(null, '', location.pathname);
  document.querySelector('a').href = '${PHONE_APP_URL}' + path;
  document.querySelector('main').hidden = false;
} else {
  location.replace('/app' + path);
}`;

const style = `
:root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif; text-align: center }
main { max-width: 20rem; margin: 25vh auto 0 }
a { display: block; padding: 14px; border-radius: 16px; background: #2563eb; color: #fff;
  font-weight: 700; text-decoration: none }`;

const html = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Watchpost</title>
<style>${style}</style>
<main hidden>
  <h1>Almost there</h1>
  <p>Go on only if you have just tapped “Continue with Google” in the Watchpost app.</p>
  <a>Return to Watchpost</a>
</main>
<script>${script}</script>
</html>`;

const allow = (source) => `'sha256-${hash('sha256', source, 'base64')}'`;

const headers = {
  'content-type': 'text/html; charset=utf-8',
  'cache-control': 'no-store',
  'referrer-policy': 'no-referrer',
  'content-security-policy': [
    "default-src 'none'",
    `script-src ${allow(script)}`,
    `style-src ${allow(style)}`,
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; '),
};

export const sendGoogleReturnPage = (reply) => reply.headers(headers).send(html);
