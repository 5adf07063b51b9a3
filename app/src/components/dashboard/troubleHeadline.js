import { sumBy } from 'es-toolkit/math/sumBy';
import { plural } from '../../../../rules/text';
import { formatAgo } from '../../utils/format';

const unsure = (title, detail) => ({ title, detail, icon: 'help-circle', tone: 'grey' });

/**
 * The Dashboard's first line, as `{title, detail, icon, tone}`. Only data that `isCurrent`, from
 * sources that get through, can make it calm.
 */
export function troubleHeadline({ total, isCurrent, hasFailed, dashboard, isCutOff, now }) {
  if (total > 0) {
    const title = `${plural(total, 'alert')} ${total === 1 ? 'needs' : 'need'} an answer`;
    return { title, detail: hasFailed && 'As last loaded', icon: 'flame', tone: 'rose' };
  }
  if (hasFailed) return unsure('Status unknown', 'No fresh data');
  if (!isCurrent || !dashboard) return unsure('Checking…');
  if (isCutOff) return { ...unsure('Status unknown', 'Events are refused'), tone: 'amber' };

  const times = dashboard.projects.map(({ lastEventAt }) => lastEventAt).filter(Boolean);
  const lastEventAt = times.sort().at(-1);
  const detail = lastEventAt && `Last event ${formatAgo(lastEventAt, now)}`;
  const { critical } = dashboard.openAlerts.bySeverity;
  if (critical > 0)
    return { title: `${critical} critical, being handled`, detail, icon: 'eye', tone: 'blue' };
  const down = sumBy(dashboard.projects, ({ monitorsDown }) => monitorsDown);
  if (down > 0)
    return { title: `${plural(down, 'monitor')} down`, detail, icon: 'pulse', tone: 'amber' };
  if (!lastEventAt) return { title: 'No event has arrived', icon: 'ellipse-outline', tone: 'grey' };
  return { title: 'Nothing urgent', detail, icon: 'checkmark-circle', tone: 'green' };
}
