import { ConnectScreen } from '../../screens/connect/ConnectScreen';

export const connectRoutes = [
  { name: 'Connect', path: 'projects/:projectId/connect', screen: () => ConnectScreen },
];
