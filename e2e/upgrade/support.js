import { loadRelease, releases, settingOf } from '../../server/test/operations/releases.js';
import { startServer } from '../../server/test/support/server.js';
import { openPhone } from '../support/browser.js';

export const DEVICES = new URL('devices/', import.meta.url);

/** Stands in a record for the server's address, whose port is new on every run. */
export const SERVER_MARK = 'http://recorded.invalid';

/** What the recorded device did while offline. */
export const UNSENT = {
  title: 'Renamed while offline',
  comment: 'Written while offline',
  raised: 'Raised while offline',
  count: 5,
};

/** The server with a release's data, and its owner. */
export async function startRelease(t, version) {
  const release = releases.find((recorded) => recorded.version === `${version}-sqlite`);
  const prepare = (env) => loadRelease(release, env);
  const server = await startServer(t, { ...settingOf(release), prepare });
  const owner = server.client(release.token);
  const [workspace] = (await owner.get('/workspaces')).data;
  const path = `/workspaces/${workspace.id}`;
  const [item] = (await owner.get(`${path}/items`)).data;
  return { release, server, owner, path, item };
}

/** A phone whose clock agrees with the release's. It is on a blank page. */
export async function openPhoneAt(t, { server, release }, options) {
  const page = await openPhone(t, server, { ...options, url: 'about:blank' });
  await page.clock.setSystemTime(new Date(release.now));
  return page;
}
