import { listAccounts } from '../services/accounts/profiles.js';
import { transact } from '../services/transact.js';
import { appointOwner, listAllWorkspaces } from '../services/workspaces/rescue.js';
import { chooseAccount, chooseWorkspace } from './support/choosing.js';
import { withDatabase } from './support/running.js';

async function setOwner(ctx, which, who) {
  const workspace = chooseWorkspace(await listAllWorkspaces(ctx), which);
  const account = chooseAccount(await listAccounts(ctx), who);
  await transact(ctx, (tx) => appointOwner(tx, { workspaceId: workspace.id, userId: account.id }));
  console.log(`${account.displayName} now owns ${workspace.name}`);
}

export default (program) =>
  program
    .command('set-owner')
    .description('give a workspace a new owner; the old one stays on as a developer')
    .argument('[workspace]', 'a workspace id or name; leave it out to see them')
    .argument('[account]', 'an account id or e-mail address; leave it out to see them')
    .action((which, who) => withDatabase((ctx) => setOwner(ctx, which, who)));
