// A second real server, whose Google is an issuer on loopback, until the parent disconnects.
import { startIssuer } from '../../../server/test/accounts/openIdIssuer.js';
import { startServer } from '../../../server/test/support/server.js';

const cleanUps = [];
const t = { after: (cleanUp) => cleanUps.push(cleanUp) };
const server = await startServer(t, { now: null, env: (await startIssuer(t)).env });
const { owner, path, ingest } = await server.createTeam({ name: 'Globex' });
process.send({
  serverUrl: server.url,
  invite: await owner.post(`${path}/invites`, { role: 'qa' }),
  alertId: await ingest({ message: 'Globex trouble' }),
});
process.on('disconnect', () => cleanUps.forEach((cleanUp) => cleanUp()));
