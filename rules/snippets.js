const KEY_PLACEHOLDER = 'YOUR_INGEST_KEY';

const lines = (...parts) => parts.join('\n');

const curl = (url, key, body) =>
  lines(
    `curl ${url} \\`,
    `  -H 'Authorization: Bearer ${key}' \\`,
    "  -H 'Content-Type: application/json' \\",
    `  -d '${body}'`,
  );

const sentryForJavaScript = (library, dsn) => [
  { label: 'Install command', text: `npm install ${library}` },
  {
    label: 'Start-up code',
    text: lines(
      `import * as Sentry from '${library}';`,
      '',
      'Sentry.init({',
      `  dsn: '${dsn}',`,
      '});',
    ),
  },
];

/**
 * How to connect each kind of source, as `[{name, about, steps: [{label, text}]}]`. Without a
 * `key`, the text holds a placeholder for it.
 */
export function connectionGuides(publicUrl, key = KEY_PLACEHOLDER) {
  const dsn = `${publicUrl.replace('://', `://${key}@`)}/1`;
  const webhook = `${publicUrl}/ingest/alertmanager`;
  return [
    {
      name: 'curl',
      about: 'Anything that can post JSON can raise an alert. Only the message is required.',
      steps: [
        {
          label: 'Event request',
          text: curl(`${publicUrl}/ingest`, key, '{"message": "Payment failed"}'),
        },
        {
          label: 'Metric request',
          text: curl(`${publicUrl}/ingest/metrics`, key, '{"name": "p95_ms", "value": 240}'),
        },
      ],
    },
    {
      name: 'Node',
      about: "Sentry's SDK works as it is. If you use it already, change only the DSN.",
      steps: sentryForJavaScript('@sentry/node', dsn),
    },
    {
      name: 'Browser',
      about: 'The DSN may be public: it can send events, and read nothing.',
      steps: sentryForJavaScript('@sentry/browser', dsn),
    },
    {
      name: 'Python',
      about: "Sentry's SDKs for other languages take the same DSN.",
      steps: [
        { label: 'Install command', text: 'pip install sentry-sdk' },
        {
          label: 'Start-up code',
          text: lines('import sentry_sdk', '', 'sentry_sdk.init(', `    dsn="${dsn}",`, ')'),
        },
      ],
    },
    {
      name: 'CI',
      about: 'A failing build raises an alert, and the next one that passes resolves it.',
      steps: [
        {
          label: 'When the build fails',
          text: curl(
            `${publicUrl}/ingest`,
            key,
            '{"message": "The build of main failed", "fingerprint": "build-main"}',
          ),
        },
        {
          label: 'When it passes',
          text: curl(
            `${publicUrl}/ingest`,
            key,
            '{"status": "resolved", "fingerprint": "build-main"}',
          ),
        },
      ],
    },
    {
      name: 'Alertmanager',
      about: 'Add this to alertmanager.yml and route alerts to it. They resolve when they recover.',
      steps: [
        {
          label: 'Receiver',
          text: lines(
            'receivers:',
            '  - name: watchpost',
            '    webhook_configs:',
            `      - url: '${webhook}'`,
            '        send_resolved: true',
            '        http_config:',
            '          authorization:',
            `            credentials: '${key}'`,
          ),
        },
      ],
    },
    {
      name: 'Grafana',
      about: 'Under Alerting, add a contact point of the Webhook kind, with the scheme Bearer.',
      steps: [
        { label: 'URL', text: webhook },
        { label: 'Authorization header credentials', text: key },
      ],
    },
  ];
}
