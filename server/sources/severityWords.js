import { foldCase } from '../../rules/text.js';
import { remembering } from './remembering.js';

// What loggers, syslog, Prometheus rules, Zabbix and pagers call each severity. Numbers mean
// different things to different loggers, so none is here.
const WORDS = {
  critical: 'critical crit fatal panic emergency emerg alert page disaster p0 p1 sev0 sev1',
  error: 'error err severe high major p2 sev2',
  warning: 'warning warn minor medium average ticket p3 sev3',
  info: 'info information informational notice low none log debug trace verbose p4 p5 sev4 sev5',
};

const SEVERITY_OF = new Map(
  Object.entries(WORDS).flatMap(([severity, words]) =>
    words.split(' ').map((word) => [word, severity]),
  ),
);

/** Null for a name that is not known. Loggers write `[WARN]`, `Warning:` and `SEV-2`. */
export const severityNamed = remembering(
  (name) => SEVERITY_OF.get(foldCase(name).replace(/[\s\p{P}]/gu, '')) ?? null,
);
