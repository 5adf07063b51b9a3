import { invalid } from '../core/errors.js';
import { sha256 } from '../core/tokens.js';

const isMap = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);
const asMap = (value) => (isMap(value) ? value : {});
const isFilled = (value) => typeof value === 'string' && value.trim() !== '';
const firstFilled = (...values) => values.find(isFilled);

/** Rule authors choose these names, so `Severity` is found as `severity`. */
const inLowerCase = (map) =>
  Object.fromEntries(Object.entries(map).map(([name, value]) => [name.toLowerCase(), value]));

/** Zero for a missing time, and for the year 1 that Go writes in place of one. */
const momentOf = (text) => (isFilled(text) && Math.max(Date.parse(text), 0)) || 0;

const fingerprintOfLabels = (labels) =>
  sha256(
    Object.entries(labels)
      .map(([name, value]) => `${name}=${isFilled(value) ? value : ''}`)
      .sort()
      .join('\n'),
  ).slice(0, 16);

function linksOf(alert, annotations, webhook, source) {
  const links = {
    Runbook: annotations.runbook_url ?? annotations.runbook,
    [source === 'grafana' ? 'Alert rule' : 'Graph']: alert.generatorURL,
    Dashboard: alert.dashboardURL,
    Panel: alert.panelURL,
    Silence: alert.silenceURL,
    [source === 'grafana' ? 'Grafana' : 'Alertmanager']: webhook.externalURL,
  };
  return Object.entries(links)
    .filter(([, url]) => isFilled(url) && /^https?:\/\//i.test(url))
    .map(([label, url]) => ({ label, url }));
}

function readAlert(alert, webhook, source) {
  const tags = asMap(alert.labels);
  const labels = inLowerCase(tags);
  const annotations = inLowerCase(asMap(alert.annotations));
  const title = firstFilled(annotations.summary, labels.alertname, annotations.description);
  const startsAt = momentOf(alert.startsAt);
  // The alert's own status: a group that is firing may hold alerts that have recovered.
  const status = firstFilled(alert.status, webhook.status);
  return {
    occurrence: { ordinal: startsAt, isOver: status?.trim().toLowerCase() === 'resolved' },
    draft: {
      title,
      message: firstFilled(annotations.description, annotations.message, title),
      severity: labels.severity,
      environment: firstFilled(labels.environment, labels.env),
      fingerprint: firstFilled(alert.fingerprint) ?? fingerprintOfLabels(tags),
      timestamp: startsAt ? new Date(startsAt).toISOString() : undefined,
      tags,
      links: linksOf(alert, annotations, webhook, source),
      payload: {
        receiver: webhook.receiver,
        annotations: alert.annotations,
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
  const reports = webhook.alerts.filter(isMap).map((alert) => readAlert(alert, webhook, source));
  return { source, reports };
}
