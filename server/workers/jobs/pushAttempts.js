import { MINUTE } from '../../../rules/time.js';
import { courierOf } from '../../services/delivery/courier.js';

// Woken by each attempt, and running until the last has ended, so that shutdown waits for its record.
export default {
  name: 'push-attempts',
  every: MINUTE,
  onEveryServer: true,
  run: (ctx, signal) => courierOf(ctx, signal).collect(),
};
