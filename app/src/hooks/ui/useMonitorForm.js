import * as z from 'zod';
import { anyMonitor, MONITOR_DEFAULTS, newMonitor } from '../../../../rules/monitors';
import { deviceTimeZone } from '../../utils/format';
import { useRulesForm } from './useRulesForm';

// The form holds both kinds of schedule, so that switching loses nothing typed. Only the one
// on show is checked and sent.
const schemaFrom = ({ timeZone, schedule: atFirst }) =>
  z.preprocess(
    ({ schedule, ...fields }) => {
      if (schedule === 'none') return { ...fields, intervalMinutes: null, cron: null, timeZone };
      const isCron = fields.kind === 'heartbeat' && schedule === 'cron';
      return { ...fields, ...(isCron ? { intervalMinutes: null } : { cron: null, timeZone }) };
    },
    atFirst === 'none' ? anyMonitor : newMonitor,
  );

const DAILY = 1440;

export const usualTiming = (kind) => ({ intervalMinutes: DAILY, ...MONITOR_DEFAULTS[kind] });

const blank = (kind) => ({
  kind,
  name: '',
  environment: 'production',
  severity: 'error',
  url: '',
  cron: '',
  maxRunMinutes: null,
  ...MONITOR_DEFAULTS.heartbeat,
  ...usualTiming(kind),
  timeZone: deviceTimeZone(),
  schedule: 'interval',
});

const filledFrom = (monitor) => ({
  ...monitor,
  intervalMinutes: monitor.intervalMinutes ?? DAILY,
  schedule: (monitor.cron && 'cron') || (monitor.intervalMinutes ? 'interval' : 'none'),
});

export function useMonitorForm(monitor) {
  const start = monitor ? filledFrom(monitor) : blank('heartbeat');
  return useRulesForm(schemaFrom(start), start);
}
