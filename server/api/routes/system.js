import { anyone } from '../../services/access/rules.js';
import { checkHealth } from '../../services/operations/health.js';

export default [
  {
    route: 'GET /health',
    summary: 'Whether the database and the jobs work',
    access: anyone,
    read: checkHealth,
  },
  {
    route: 'GET /openapi.json',
    summary: 'This description',
    access: anyone,
    handle: (_ctx, _call, request) => request.server.swagger(),
  },
];
