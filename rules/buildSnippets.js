/** The tools insist on an organization and a project, though the token decides both. */
export const buildSettings = (
  publicUrl,
  token = 'YOUR_DEPLOY_TOKEN',
) => `export SENTRY_URL=${publicUrl}
export SENTRY_AUTH_TOKEN=${token}
export SENTRY_ORG=watchpost
export SENTRY_PROJECT=app`;

/** What a build runs, once it has those settings. */
export const buildGuides = [
  {
    name: 'Plugin',
    label: 'Plugin settings',
    text: `// The plugins for webpack, Rollup and esbuild are alike.
import { sentryVitePlugin } from '@sentry/vite-plugin';

export default {
  build: { sourcemap: 'hidden' },
  plugins: [sentryVitePlugin({ telemetry: false })],
};`,
  },
  {
    name: 'sentry-cli',
    label: 'Upload commands',
    text: `npx @sentry/cli@2 sourcemaps inject dist
npx @sentry/cli@2 sourcemaps upload dist`,
  },
  {
    name: 'Deploys',
    label: 'Deploy command',
    text: `npx @sentry/cli@2 deploys new \\
  --release 1.2.0 --env production`,
  },
];
