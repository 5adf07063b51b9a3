import { unavailable } from '../../core/errors.js';
import { anyone } from '../../services/access/rules.js';

export default [
  {
    route: 'GET /health',
    summary: 'Whether the database and the jobs work',
    access: anyone,
    async read({ db, failingJobs }) {
      await db.selectFrom('secrets').select('id').limit(1).execute();
      const failing = failingJobs();
      if (failing.length > 0) throw unavailable(`These jobs are failing: ${failing.join(', ')}`);
      return { status: 'ok' };
    },
  },
  {
    route: 'GET /openapi.json',
    summary: 'This description',
    access: anyone,
    handle: (_ctx, _call, request) => request.server.swagger(),
  },
];
