import * as z from 'zod';
import { choice, id } from './fields.js';
import { webAddress } from './push.js';
import { SEVERITIES } from './severity.js';

export const TEAM_CHANNEL_KINDS = ['chat', 'webhook'];

export const CHANNELS_PER_WORKSPACE = 10;

/** With no `projectIds`, it hears of every project, later ones too. */
const hearing = {
  minSeverity: choice('minSeverity', SEVERITIES).optional(),
  projectIds: z.array(id('Each of projectIds'), 'projectIds must be a list').max(1000).nullish(),
};

export const teamChannelChanges = z.object(hearing);

export const newTeamChannel = z.object({
  id: id().optional(),
  kind: choice('kind', TEAM_CHANNEL_KINDS),
  url: webAddress('https://chat.example.com/hooks/abc123'),
  ...hearing,
});
