import { listAccounts } from '../services/accounts/profiles.js';
import { createSignInLink } from '../services/accounts/signInLinks.js';
import { chooseAccount } from './support/choosing.js';
import { withDatabase } from './support/running.js';

async function printLink(ctx, who) {
  const accounts = await listAccounts(ctx);
  const userId = accounts.length > 0 || who ? chooseAccount(accounts, who).id : undefined;
  console.log((await createSignInLink(ctx, { userId })).url);
}

export default (program) =>
  program
    .command('sign-in-link')
    .description('print a link that signs someone in once, within 10 minutes')
    .argument('[account]', 'an account id or e-mail address, when there are several')
    .action((who) => withDatabase((ctx) => printLink(ctx, who)));
