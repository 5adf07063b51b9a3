import { inWorkspace, signedIn } from '../../services/access/rules.js';
import { exportAccount, exportWorkspace } from '../../services/privacy/exports.js';

const download = (reply, name, stream) =>
  reply
    .type('application/json; charset=utf-8')
    .header('content-disposition', `attachment; filename="watchpost-${name}.json"`)
    .header('cache-control', 'no-store')
    .send(stream);

export default [
  {
    route: 'GET /me/export',
    summary: 'Download my own data as JSON',
    access: signedIn,
    handle: async (ctx, { userId }, _request, reply) =>
      download(reply, 'account', await exportAccount(ctx, userId)),
  },
  {
    route: 'GET /workspaces/:id/export',
    summary: 'Download a whole workspace as JSON',
    access: inWorkspace('manageWorkspace'),
    handle: async (ctx, { workspaceId }, _request, reply) =>
      download(reply, 'workspace', await exportWorkspace(ctx, workspaceId)),
  },
];
