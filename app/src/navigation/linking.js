import { ROUTES } from './routes';
import { stateOfPath } from './splitLinks';
import { TABS } from './Tabs';

const pathsOf = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

/** The same path opens a screen under the server's /app/ and under watchpost://app/. */
export const linking = {
  prefixes: [],
  config: {
    path: 'app',
    screens: { Tabs: { path: '', screens: pathsOf(TABS) }, ...pathsOf(ROUTES) },
  },
  getStateFromPath: stateOfPath,
  // On a phone, links come by way of useDestination, which holds them until they can be opened.
  getInitialURL: () => null,
  subscribe: () => () => {},
};
