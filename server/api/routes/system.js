import { bearerToken } from '../../core/tokens.js';
import { anyone } from '../../services/access/rules.js';
import { checkHealth } from '../../services/operations/health.js';
import { assertMetricsToken, readMetrics } from '../../services/operations/prometheus.js';

export default [
  {
    route: 'GET /health',
    summary: 'Whether the database, the jobs and pushes work',
    access: anyone,
    read: checkHealth,
  },
  {
    route: 'GET /metrics',
    summary: 'This server’s figures for Prometheus, given WATCHPOST_METRICS_TOKEN',
    access: anyone,
    async handle(ctx, _call, request, reply) {
      assertMetricsToken(ctx, bearerToken(request.headers.authorization));
      const { contentType, text } = await readMetrics(ctx);
      return reply.type(contentType).send(text);
    },
  },
  {
    route: 'GET /openapi.json',
    summary: 'This description',
    access: anyone,
    handle: (_ctx, _call, request) => request.server.swagger(),
  },
];
