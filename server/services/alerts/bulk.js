import { isOffered } from '../../../rules/alerts.js';
import { reopenable } from './reopening.js';
import { beginOnSelection } from './selection.js';
import { stepAlerts } from './steps.js';

/** Applies one action to those of a selection that it is offered for. */
export function beginTriageOfMany(ctx, call) {
  const { action, hours, until, inNextRelease } = call.body;
  const options = { hours, until, inNextRelease };
  return beginOnSelection(ctx, call, async (tx, selected) => {
    const offered = selected.filter((alert) => isOffered(action, alert, options));
    const alerts = action === 'reopen' ? await reopenable(tx, offered) : offered;
    await stepAlerts(tx, alerts, { ...options, type: action, actorId: call.userId });
    return alerts.length;
  });
}
