import * as z from 'zod';
import { id } from '../../../rules/fields.js';
import {
  confirmationCode,
  newChannel,
  optOutChanges,
  preferenceChanges,
} from '../../../rules/push.js';
import { anyone, inWorkspace, onProjectRecord, signedIn } from '../../services/access/rules.js';
import { acknowledgeByButton } from '../../services/alerts/triage.js';
import * as channels from '../../services/delivery/channels.js';
import { confirmChannel, resendConfirmation } from '../../services/delivery/confirmation.js';
import * as devices from '../../services/delivery/devices.js';
import { sendTestPush } from '../../services/delivery/requestedPushes.js';
import { setUpTopic } from '../../services/delivery/teamNtfy.js';
import * as views from '../../services/delivery/views.js';
import { readCoverage } from '../../services/paging/coverage.js';
import { readDeliveryLog } from '../../services/paging/deliveryLog.js';
import { escalationView, readEscalationLog } from '../../services/paging/escalationLog.js';
import * as preferences from '../../services/paging/preferences.js';
import { transact } from '../../services/transact.js';
import { pageOf, wholeList } from '../../services/views.js';

const thePreferences = {
  access: signedIn,
  reply: views.preferencesView,
  read: (ctx, { userId }) => preferences.readOwnPreferences(ctx, userId),
};

const theOptOuts = {
  access: inWorkspace('read'),
  reply: views.optOutsView,
  read: preferences.readOptOuts,
};

const theChannel = { access: signedIn, reply: views.destinationView, read: channels.readChannel };

const preferenceRoutes = [
  { route: 'GET /me/notifications', summary: 'Notification preferences', ...thePreferences },
  {
    route: 'POST /me/notifications',
    summary: 'Change notification preferences',
    body: preferenceChanges,
    write: (tx, { userId, body }) => preferences.changePreferences(tx, userId, body),
    ...thePreferences,
  },
  {
    route: 'POST /me/notifications/test',
    summary: 'Send a test push to all of your devices and channels',
    access: signedIn,
    write: (tx, { userId }) => sendTestPush(tx, userId),
  },
  {
    route: 'GET /workspaces/:id/opt-outs',
    summary: 'The projects and environments that you get no pushes for',
    ...theOptOuts,
  },
  {
    route: 'POST /workspaces/:id/opt-outs',
    summary: 'Choose the projects and environments that you get no pushes for',
    body: optOutChanges,
    write: (tx, call) => preferences.changeOptOuts(tx, call, call.body),
    ...theOptOuts,
  },
];

const channelRoutes = [
  {
    route: 'GET /me/channels',
    summary: 'Your channels and devices',
    access: signedIn,
    reply: pageOf(views.destinationView),
    read: async (ctx, call) => wholeList(await channels.listDestinations(ctx, call)),
  },
  {
    route: 'POST /me/channels',
    summary: 'Add a channel. A webhook’s signing secret is shown only in this reply',
    body: newChannel,
    creates: 'push_destinations',
    before: (ctx, { body }) => channels.assertUsable(ctx, body),
    write: (tx, { userId, body }) => channels.addChannel(tx, userId, body),
    ...theChannel,
    reply: views.destinationView.extend({ secret: z.string().optional() }),
  },
  {
    route: 'POST /me/notifications/ntfy',
    summary: 'Get a topic of your own on the team’s ntfy server, and send it a test',
    write: (tx, { userId }) => setUpTopic(tx, userId),
    ...theChannel,
  },
  {
    route: 'POST /me/channels/:id/confirm',
    summary: 'Confirm an e-mail address with the code that was sent to it',
    body: confirmationCode,
    access: signedIn,
    reply: views.destinationView,
    // Not `write`, which a refusal rolls back: a wrong try must be counted.
    async handle(ctx, call) {
      await confirmChannel(ctx, call, call.body.code);
      return channels.readChannel(ctx, call);
    },
  },
  {
    route: 'POST /me/channels/:id/resend',
    summary: 'Send an e-mail address its code again',
    access: signedIn,
    write: resendConfirmation,
  },
  {
    route: 'DELETE /me/channels/:id',
    summary: 'Remove a channel',
    access: signedIn,
    write: channels.removeChannel,
  },
];

const deviceRoutes = [
  {
    route: 'POST /me/device',
    summary: 'Register this session’s device for pushes, and fetch what it has missed',
    access: signedIn,
    body: z.object({ token: z.string('token must be text').min(16).max(200) }),
    reply: pageOf(views.deviceMessageView).extend({ endings: z.array(views.deviceMessageView) }),
    handle: (ctx, call) =>
      transact(ctx, async (tx) => {
        const { missed, endings } = await devices.checkIn(tx, call, call.body.token);
        return { ...wholeList(missed), endings };
      }),
  },
  {
    route: 'POST /me/device/confirm',
    summary: 'Confirm that this device has shown a push',
    access: signedIn,
    body: z.object({ deliveryIds: z.array(id('A delivery id')).max(devices.MAX_MISSED) }),
    write: (tx, { sessionId, body }) => devices.confirmDeliveries(tx, sessionId, body.deliveryIds),
  },
  {
    route: 'DELETE /me/device',
    summary: 'Stop pushes to this session’s device',
    access: signedIn,
    write: devices.unregisterDevice,
  },
];

export default [
  ...preferenceRoutes,
  ...channelRoutes,
  ...deviceRoutes,
  {
    route: 'GET /alerts/:id/deliveries',
    summary: 'Who was told of an alert, on which channel, and why not',
    access: onProjectRecord('alerts', 'read'),
    reply: pageOf(views.logEntryView),
    read: async (ctx, call) => wholeList(await readDeliveryLog(ctx, call.id)),
  },
  {
    route: 'GET /alerts/:id/escalation',
    summary: 'Each step that an alert has taken through the rota, and those to come',
    access: onProjectRecord('alerts', 'read'),
    reply: escalationView,
    read: (ctx, call) => readEscalationLog(ctx, call.id),
  },
  {
    route: 'GET /workspaces/:id/push-coverage',
    summary: 'For each project, whether a critical alert could reach anyone',
    access: inWorkspace('read'),
    reply: pageOf(views.coverageView),
    read: async (ctx, { workspaceId }) => wholeList(await readCoverage(ctx, workspaceId)),
  },
  {
    route: 'POST /push/acknowledge/:token',
    summary: 'Acknowledge an alert by the button of a push',
    access: anyone,
    // Whatever body and type a notification app sends with it are ignored.
    rawBody: true,
    write: (tx, { params }) => acknowledgeByButton(tx, params.token),
  },
];
