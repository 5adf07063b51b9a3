import { accountRoutes } from './routes/accounts';
import { alertRoutes } from './routes/alerts';
import { connectRoutes } from './routes/connect';
import { deletionRoutes } from './routes/deletion';
import { insightRoutes } from './routes/insights';
import { monitorRoutes } from './routes/monitors';
import { onCallRoutes } from './routes/onCall';
import { pushRoutes } from './routes/push';
import { syncRoutes } from './routes/sync';
import { workRoutes } from './routes/work';

/**
 * Every screen outside the tabs, as `{name, path, screen, stages}`. A stage is signedOut,
 * noWorkspace or, unless the route says otherwise, inWorkspace. A stage opens on its first route.
 * `screen` is a function, so that a browser runs a screen's modules only when it is opened.
 */
export const ROUTES = [
  accountRoutes,
  alertRoutes,
  connectRoutes,
  monitorRoutes,
  pushRoutes,
  onCallRoutes,
  workRoutes,
  insightRoutes,
  syncRoutes,
  deletionRoutes,
]
  .flat()
  .map((route) => ({ stages: ['inWorkspace'], ...route }));
