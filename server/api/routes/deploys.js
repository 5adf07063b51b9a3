import * as z from 'zod';
import { newDeployToken } from '../../../rules/deploys.js';
import { filter, id, line } from '../../../rules/fields.js';
import { LENGTHS } from '../../../rules/limits.js';
import { inProject, inWorkspace, onProjectRecord } from '../../services/access/rules.js';
import { alertView } from '../../services/alerts/views.js';
import { deployView, listDeploys } from '../../services/deploys/deploys.js';
import {
  createDeployToken,
  deployTokenView,
  listDeployTokens,
  readDeployToken,
  revokeDeployToken,
} from '../../services/deploys/tokens.js';
import { listReleaseAlerts } from '../../services/releases/alerts.js';
import { pageOf, wholeList } from '../../services/views.js';
import { pagedQuery } from '../plumbing/paging.js';

export default [
  {
    route: 'GET /projects/:id/deploy-tokens',
    summary: "A project's deploy tokens, without their secrets",
    access: inProject('manageProjects', { evenIfArchived: true }),
    reply: pageOf(deployTokenView),
    read: async (ctx, { projectId }) => wholeList(await listDeployTokens(ctx, projectId)),
  },
  {
    route: 'POST /projects/:id/deploy-tokens',
    summary: 'Create a deploy token, which only this reply shows',
    access: inProject('manageProjects'),
    body: newDeployToken,
    creates: 'deploy_tokens',
    reply: deployTokenView.extend({ token: z.string().optional() }),
    write: (tx, call) => createDeployToken(tx, call, call.body),
    read: (ctx, call) => readDeployToken(ctx, call.id),
  },
  {
    route: 'DELETE /deploy-tokens/:id',
    summary: 'Revoke a deploy token',
    access: onProjectRecord('deploy_tokens', 'manageProjects', { evenIfArchived: true }),
    write: revokeDeployToken,
  },
  {
    route: 'GET /workspaces/:id/deploys',
    summary: 'List deploys, newest first',
    access: inWorkspace('read'),
    query: pagedQuery({
      projectId: filter(id('projectId')),
      environment: filter(line('environment', LENGTHS.environment)),
      before: filter(z.iso.datetime({ offset: true, error: 'before must be an ISO 8601 time' })),
    }),
    reply: pageOf(deployView),
    read: (ctx, { workspaceId, query }) => listDeploys(ctx, workspaceId, query),
  },
  {
    route: 'GET /releases/:id/alerts',
    summary: 'The alerts that are new or back in a release',
    access: onProjectRecord('releases', 'read'),
    query: pagedQuery(),
    reply: pageOf(alertView, { total: z.number(), active: z.number() }),
    read: (ctx, call) => listReleaseAlerts(ctx, call.id, call.query),
  },
];
