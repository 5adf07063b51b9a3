import { plural } from '../../../../rules/text';
import { SEVERITY_LOOKS } from '../../config/alertLooks';
import { formatMoment } from '../../utils/format';
import { describeSchedule, formatMinutes } from '../../utils/monitorWords';
import { Card } from '../common/Card';
import { FactRow } from '../common/Facts';

function describeAlerting({ severity, environment, failuresToAlert }) {
  const after = failuresToAlert > 1 ? `, after ${plural(failuresToAlert, 'failure')} in a row` : '';
  return `${SEVERITY_LOOKS[severity].label} in ${environment}${after}`;
}

export function MonitorFacts({ monitor }) {
  const { kind, url, graceMinutes, maxRunMinutes, dueAt, excusedAt } = monitor;
  const facts = [
    ['globe-outline', 'Address', url],
    ['repeat', 'Schedule', describeSchedule(monitor)],
    ['hourglass-outline', 'Grace', graceMinutes && formatMinutes(graceMinutes)],
    ['stopwatch-outline', 'Longest run', maxRunMinutes && formatMinutes(maxRunMinutes)],
    [
      'alarm-outline',
      kind === 'http' ? 'Next check' : 'Must report by',
      dueAt && formatMoment(dueAt),
    ],
    [
      'cloud-offline-outline',
      'Run excused',
      excusedAt &&
        `Watchpost was away until ${formatMoment(excusedAt)}, and may have missed its ping`,
    ],
    ['notifications-outline', 'Alerts as', describeAlerting(monitor)],
  ];
  return (
    <Card title="Setup">
      {facts
        .filter(([, , value]) => value)
        .map(([icon, label, value]) => (
          <FactRow key={label} icon={icon} label={label} value={value} />
        ))}
    </Card>
  );
}
