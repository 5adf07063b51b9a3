import * as z from 'zod';
import { MONITOR_DEFAULTS, newMonitor } from '../../../../rules/monitors';
import { deviceTimeZone } from '../../utils/format';
import { useRulesForm } from './useRulesForm';

// The form holds both kinds of schedule, so that switching loses nothing typed. One is sent.
const schema = z.preprocess(({ schedule, ...fields }) => {
  const isCron = fields.kind === 'heartbeat' && schedule === 'cron';
  return { ...fields, ...(isCron ? { intervalMinutes: null } : { cron: null }) };
}, newMonitor);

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
  schedule: monitor.cron ? 'cron' : 'interval',
});

export const useMonitorForm = (monitor) =>
  useRulesForm(schema, monitor ? filledFrom(monitor) : blank('heartbeat'));
