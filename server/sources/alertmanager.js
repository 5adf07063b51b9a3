import { invalid } from '../core/errors.js';
import { sha256 } from '../core/tokens.js';
import { asRecord, firstText, readTime, recordsIn } from './values.js';

/** Rule authors choose these names, so `Severity` is found as `severity`. */
const inLowerCase = (map) =>
  Object.fromEntries(Object.entries(map).map(([name, value]) => [name.toLowerCase(), value]));

const fingerprintOfLabels = (labels) =>
  sha256(
    Object.entries(labels)
      .map(([name, value]) => `${name}=${firstText(value)}`)
      .sort()
      .join('\n'),
  ).slice(0, 16);

function linksOf(alert, runbook, webhook, source) {
  const links = {
    Runbook: runbook,
    [source === 'grafana' ? 'Alert rule' : 'Graph']: alert.generatorURL,
    Dashboard: alert.dashboardURL,
    Panel: alert.panelURL,
    Silence: alert.silenceURL,
    [source === 'grafana' ? 'Grafana' : 'Alertmanager']: webhook.externalURL,
  };
  return Object.entries(links)
    .filter(([, url]) => /^https?:\/\//i.test(firstText(url)))
    .map(([label, url]) => ({ label, url }));
}

// Grafana sends these when it cannot evaluate a rule, with the summary of a rule that has not fired.
const RULE_FAULTS = new Map([
  ['DatasourceNoData', 'No data'],
  ['DatasourceError', 'Query failed'],
]);

function wordingOf(labels, { summary, description, message, error }) {
  const fault = RULE_FAULTS.get(labels.alertname);
  const rule = firstText(labels.rulename);
  if (fault && rule) return { title: `${fault}: ${rule}`, message: firstText(error) };
  const title = firstText(summary, labels.alertname, description);
  return { title, message: firstText(description, message, title) };
}

function readAlert(alert, webhook, source) {
  const tags = asRecord(alert.labels);
  const labels = inLowerCase(tags);
  const annotations = inLowerCase(asRecord(alert.annotations));
  const { summary, description, runbook_url: runbook, ...otherAnnotations } = annotations;
  const startsAt = readTime(alert.startsAt);
  // The alert's own status: a group that is firing may hold alerts that have recovered.
  const status = firstText(alert.status, webhook.status);
  return {
    occurrence: { ordinal: startsAt ?? 0, isOver: status?.trim().toLowerCase() === 'resolved' },
    draft: {
      ...wordingOf(labels, { summary, description, ...otherAnnotations }),
      severity: labels.severity,
      environment: firstText(labels.environment, labels.env),
      fingerprint: firstText(alert.fingerprint) ?? fingerprintOfLabels(tags),
      timestamp: startsAt,
      tags,
      links: linksOf(alert, runbook, webhook, source),
      payload: {
        receiver: webhook.receiver,
        ...otherAnnotations,
        values: alert.values ?? undefined,
        truncatedAlerts: webhook.truncatedAlerts || undefined,
      },
    },
  };
}

/** Reads the parsed webhook of Alertmanager or Grafana as `{source, reports: [{draft, occurrence}]}`. */
export function readWebhook(webhook) {
  if (!Array.isArray(webhook?.alerts)) {
    throw invalid('The body must be a webhook of Alertmanager or Grafana, with a list of "alerts"');
  }
  const source = 'orgId' in webhook ? 'grafana' : 'alertmanager';
  const reports = recordsIn(webhook.alerts).map((alert) => readAlert(alert, webhook, source));
  return { source, reports };
}
