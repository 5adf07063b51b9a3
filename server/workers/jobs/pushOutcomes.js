import { MINUTE } from '../../../rules/time.js';
import { courierOf } from '../../services/push/courier.js';

// Woken by each send, and running until the last has ended, so that shutdown waits for its record.
export default {
  name: 'push-outcomes',
  every: MINUTE,
  onEveryServer: true,
  run: (ctx, signal) => courierOf(ctx, signal).collect(),
};
