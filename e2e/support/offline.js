import assert from 'node:assert/strict';
import { eventually } from '../../server/test/support/waiting.js';
import { fill, openPhone, see, seeNo, startLiveTeam, tap } from './browser.js';

export const BANNER = /^Offline – updated \d\d:\d\d$/;

/** Everything that the page has stored, as one text. */
export const storedText = (page) =>
  page.evaluate(() => Object.entries(window.localStorage).join('\n'));

export const untilStored = (page, words) =>
  eventually(async () => assert.ok((await storedText(page)).includes(words), `no ${words}`));

export const onPost = (page, pattern, handle) =>
  page.route(pattern, (route) =>
    route.request().method() === 'POST' ? handle(route) : route.continue(),
  );

export const untilQueueIsEmpty = (page) =>
  eventually(async () => assert.doesNotMatch(await storedText(page), /:write:/));

export async function goOffline(page) {
  await page.context().setOffline(true);
  await see(page, BANNER);
}

export async function goOnline(page) {
  await page.context().setOffline(false);
  await seeNo(page, /^Offline/);
}

/** A team with one bug, which its owner has open. */
export async function startOnItem(t, options) {
  const team = await startLiveTeam(t);
  const { server, owner, project } = team;
  const item = await owner.post(`/projects/${project.id}/items`, { title: 'Checkout hangs' });
  const page = await openPhone(t, server, { as: owner, path: `items/${item.id}`, ...options });
  await see(page, 'No comments yet.');
  const url = `/items/${item.id}`;
  const comments = async () => (await owner.get(`${url}/comments`)).data.map(({ body }) => body);
  return { ...team, item, url, page, comments };
}

export async function editItem(page, { title, priority }) {
  await tap(page, 'Edit');
  if (title) await fill(page, 'Title', title);
  await page.getByLabel('Priority', { exact: true }).selectOption(priority);
  await tap(page, 'Save');
}

export async function comment(page, words) {
  await fill(page, 'Comment', words);
  await tap(page, 'Send');
  await see(page.locator(':not(textarea)'), words);
}
