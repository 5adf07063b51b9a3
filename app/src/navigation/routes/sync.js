import { NotSentScreen } from '../../screens/sync/NotSentScreen';

export const syncRoutes = [
  {
    name: 'NotSent',
    path: 'not-sent',
    screen: () => NotSentScreen,
    stages: ['inWorkspace', 'noWorkspace'],
  },
];
