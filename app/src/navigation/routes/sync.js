import { NotSentScreen } from '../../screens/sync/NotSentScreen';

export const syncRoutes = [
  {
    name: 'NotSent',
    path: 'not-sent',
    component: NotSentScreen,
    stages: ['inWorkspace', 'noWorkspace'],
  },
];
