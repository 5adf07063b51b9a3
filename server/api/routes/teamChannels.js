import * as z from 'zod';
import { newTeamChannel, teamChannelChanges } from '../../../rules/teamChannels.js';
import { inWorkspace, onWorkspaceRecord } from '../../services/access/rules.js';
import { assertUsable } from '../../services/delivery/channels.js';
import { sendTeamTest } from '../../services/delivery/requestedPushes.js';
import * as channels from '../../services/paging/teamChannels.js';
import { pageOf, wholeList } from '../../services/views.js';

const { teamChannelView } = channels;
const ownersChannel = onWorkspaceRecord('team_channels', 'manageWorkspace');

export default [
  {
    route: 'GET /workspaces/:id/channels',
    summary: 'The workspace’s chat and webhook channels, without their addresses',
    access: inWorkspace('manageWorkspace'),
    reply: pageOf(teamChannelView),
    read: async (ctx, { workspaceId }) =>
      wholeList(await channels.listTeamChannels(ctx, workspaceId)),
  },
  {
    route: 'POST /workspaces/:id/channels',
    summary: 'Add a team channel. A webhook’s signing secret is shown only in this reply',
    access: inWorkspace('manageWorkspace'),
    body: newTeamChannel,
    creates: 'team_channels',
    reply: teamChannelView.extend({ secret: z.string().optional() }),
    before: (ctx, { body }) => assertUsable(ctx, body),
    write: (tx, call) => channels.addTeamChannel(tx, call, call.body),
    read: channels.readTeamChannel,
  },
  {
    route: 'POST /channels/:id',
    summary: 'Change the minimum severity or the projects of a team channel',
    access: ownersChannel,
    body: teamChannelChanges,
    reply: teamChannelView,
    write: (tx, call) => channels.changeTeamChannel(tx, call, call.body),
    read: channels.readTeamChannel,
  },
  {
    route: 'POST /channels/:id/test',
    summary: 'Send a test to a team channel',
    access: ownersChannel,
    write: sendTeamTest,
  },
  {
    route: 'DELETE /channels/:id',
    summary: 'Remove a team channel',
    access: ownersChannel,
    write: channels.removeTeamChannel,
  },
];
