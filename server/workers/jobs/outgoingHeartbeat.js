import { CALL_TIMEOUT } from '../../../rules/limits.js';
import { MINUTE } from '../../../rules/time.js';
import { withDeadline } from '../../core/deadline.js';
import { sendHeartbeat } from '../../services/operations/health.js';

export default {
  name: 'outgoing-heartbeat',
  every: MINUTE,
  onEveryServer: true,
  run: (ctx, shutdown) =>
    withDeadline(CALL_TIMEOUT, shutdown, (signal) => sendHeartbeat(ctx, signal)),
};
