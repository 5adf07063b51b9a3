import { OperatorError } from '../core/errors.js';
import { listAccounts } from '../services/accounts/profiles.js';
import { createSignInLink } from '../services/accounts/signInLinks.js';
import { withDatabase } from './support/running.js';

async function printLink(ctx, who) {
  const accounts = await listAccounts(ctx);
  const named = accounts.filter(({ id, email }) => !who || [id, email].includes(who.toLowerCase()));
  if (accounts.length > 0 && named.length !== 1) {
    for (const { id, displayName } of accounts) console.error(`${id}  ${displayName}`);
    throw new OperatorError('Name one of these accounts by its id or e-mail address');
  }
  console.log((await createSignInLink(ctx, { userId: named[0]?.id })).url);
}

export default (program) =>
  program
    .command('sign-in-link')
    .description('print a link that signs someone in once, within 10 minutes')
    .argument('[account]', 'an account id or e-mail address, when there are several')
    .action((who) => withDatabase((ctx) => printLink(ctx, who)));
