import { choice, filter, filterList, id } from '../../../rules/fields.js';
import { newRelease, RELEASE_STATES, releaseEdit } from '../../../rules/releases.js';
import { inProject, inWorkspace, onProjectRecord } from '../../services/access/rules.js';
import { createRelease, editRelease } from '../../services/releases/changes.js';
import { listReleases, readRelease, releaseView } from '../../services/releases/reads.js';
import { pageOf } from '../../services/views.js';
import { pagedQuery } from '../plumbing/paging.js';

const theRelease = { reply: releaseView, read: (ctx, call) => readRelease(ctx, call.id) };

export default [
  {
    route: 'GET /workspaces/:id/releases',
    summary: 'List releases by project, highest version first',
    access: inWorkspace('read'),
    query: pagedQuery({
      projectId: filter(id('projectId')),
      state: filterList(choice('state', RELEASE_STATES)),
    }),
    reply: pageOf(releaseView),
    read: (ctx, { workspaceId, query }) => listReleases(ctx, workspaceId, query),
  },
  {
    route: 'POST /projects/:id/releases',
    summary: 'Create a release',
    access: inProject('editWork'),
    body: newRelease,
    creates: 'releases',
    write: (tx, call) => createRelease(tx, call, call.body),
    ...theRelease,
  },
  {
    route: 'GET /releases/:id',
    summary: 'One release, with its progress',
    access: onProjectRecord('releases', 'read'),
    ...theRelease,
  },
  {
    route: 'POST /releases/:id',
    summary: 'Change a release’s version, target date or state',
    access: onProjectRecord('releases', 'editWork'),
    body: releaseEdit,
    write: (tx, call) => editRelease(tx, call, call.body),
    ...theRelease,
  },
];
