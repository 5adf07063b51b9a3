import { CALL_TIMEOUT } from '../../../rules/limits.js';
import { MINUTE } from '../../../rules/time.js';
import { sendHeartbeat } from '../../services/operations/health.js';

export default {
  name: 'outgoing-heartbeat',
  every: MINUTE,
  onEveryServer: true,
  run: (ctx, shutdown) =>
    sendHeartbeat(ctx, AbortSignal.any([shutdown, AbortSignal.timeout(CALL_TIMEOUT)])),
};
