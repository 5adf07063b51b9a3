import { readSettings } from '../core/settings.js';
import { listAccounts } from '../services/accounts/profiles.js';
import { createSignInLink } from '../services/accounts/signInLinks.js';
import { untilStopSignal } from './support/running.js';

async function greet(ctx) {
  const lines = [`Watchpost is running at ${ctx.settings.publicUrl}`];
  if ((await listAccounts(ctx)).length === 0) {
    const { url } = await createSignInLink(ctx);
    lines.push('Open this link within 10 minutes to create the first account:', `  ${url}`);
  }
  lines.push(
    'For a new sign-in link, run "watchpost sign-in-link" ("npm run sign-in-link" in a checkout).',
  );
  console.log(`\n${lines.join('\n\n')}\n`);
}

async function serve() {
  const settings = readSettings(process.env);
  const { buildServer } = await import('../app.js');
  const server = await buildServer({ settings });
  const stopSignal = untilStopSignal();
  try {
    await server.listen();
    server.scheduler.start();
    await greet(server.ctx);
    await stopSignal;
  } finally {
    await server.close();
  }
}

export default (program) => program.command('serve').description('run the server').action(serve);
