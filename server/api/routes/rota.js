import * as z from 'zod';
import { filter } from '../../../rules/fields.js';
import { moment, newOverride, rotaSettings } from '../../../rules/rota.js';
import { anyone, inWorkspace, onWorkspaceRecord } from '../../services/access/rules.js';
import { endRota } from '../../services/paging/handovers.js';
import { onCallView, readOnCall } from '../../services/paging/onCallNow.js';
import { renewFeed, revokeFeed, writeFeed } from '../../services/rota/calendarFeed.js';
import { saveRota } from '../../services/rota/changes.js';
import { addOverride, readOverride, removeOverride } from '../../services/rota/overrides.js';
import { overrideView, readRota, rotaView } from '../../services/rota/records.js';
import { transact } from '../../services/transact.js';

const theRota = { reply: rotaView, read: (ctx, { workspaceId }) => readRota(ctx, workspaceId) };

export default [
  {
    route: 'GET /workspaces/:id/rota',
    summary: 'The on-call rota, with its overrides',
    access: inWorkspace('read'),
    ...theRota,
  },
  {
    route: 'POST /workspaces/:id/rota',
    summary: 'Set up or change the rota. Whoever is on call stays until the next handover',
    access: inWorkspace('manageMembers'),
    body: rotaSettings,
    write: (tx, call) => saveRota(tx, call, call.body),
    ...theRota,
  },
  {
    route: 'DELETE /workspaces/:id/rota',
    summary: 'End the rota, so that every member is paged again',
    access: inWorkspace('manageMembers'),
    write: endRota,
  },
  {
    route: 'POST /workspaces/:id/rota/overrides',
    summary: 'Put a member on call from one time up to another',
    access: inWorkspace('triage'),
    body: newOverride,
    creates: 'rota_overrides',
    reply: overrideView,
    write: (tx, call) => addOverride(tx, call, call.body),
    read: (ctx, { id }) => readOverride(ctx, id),
  },
  {
    route: 'DELETE /overrides/:id',
    summary: 'Remove an override',
    access: onWorkspaceRecord('rota_overrides', 'triage'),
    write: removeOverride,
  },
  {
    route: 'GET /workspaces/:id/on-call',
    summary: 'Who is on call, and until when. Both are null with no rota',
    access: inWorkspace('read'),
    query: z.object({ at: filter(moment('at')) }),
    reply: onCallView,
    read: (ctx, call) => readOnCall(ctx, call, call.query.at && Date.parse(call.query.at)),
  },
  {
    route: 'POST /workspaces/:id/calendar-feed',
    summary: 'Get a private address for your shifts. It is shown once, and ends any earlier one',
    access: inWorkspace('read'),
    reply: z.object({ url: z.string() }),
    handle: (ctx, call) => transact(ctx, (tx) => renewFeed(tx, call)),
  },
  {
    route: 'DELETE /workspaces/:id/calendar-feed',
    summary: 'Revoke the address of your shifts',
    access: inWorkspace('read'),
    write: revokeFeed,
  },
  {
    route: 'GET /calendars/:token/on-call.ics',
    summary: 'A member’s shifts, for a calendar app to subscribe to',
    access: anyone,
    async handle(ctx, { params }, _request, reply) {
      const text = await writeFeed(ctx, params.token);
      return reply.type('text/calendar; charset=utf-8').send(text);
    },
  },
];
