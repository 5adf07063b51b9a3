import { SECOND } from '../../../rules/time.js';

// Access ends at once through `publish`. This catches what no message announces: an expired
// session, an operator's command, or a server that died between its commit and its message.
export default {
  name: 'socket-access',
  every: 15 * SECOND,
  onEveryServer: true,
  run: (ctx) => ctx.recheckSockets(),
};
