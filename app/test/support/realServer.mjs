// Started by renderApp: the real server with one team on it, until the parent disconnects.
import { startTeam } from '../../../server/test/support/server.js';

const cleanUps = [];
const { server, owner, workspace, project, ingestKey } = await startTeam(
  { after: (cleanUp) => cleanUps.push(cleanUp) },
  { now: null, jobs: true, inMemory: true, env: JSON.parse(process.argv[2]) },
);
process.send({
  serverUrl: server.url,
  token: owner.token,
  profile: owner.profile,
  workspace,
  project,
  ingestKey,
});
process.on('disconnect', () => cleanUps.forEach((cleanUp) => cleanUp()));
