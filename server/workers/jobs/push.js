import { SECOND } from '../../../rules/time.js';
import { courierOf } from '../../services/delivery/courier.js';
import { planBatch, workToPlan } from '../../services/paging/planning.js';

// On every server, so that the one that stored an alert never leaves it for another's next tick.
export default {
  name: 'push',
  every: SECOND,
  onEveryServer: true,
  run: (ctx, signal) => courierOf(ctx, signal).dispatch({ workToPlan, planBatch }),
};
