import { SignInScreen } from '../../screens/signIn/SignInScreen';
import { CreateWorkspaceScreen } from '../../screens/workspaces/CreateWorkspaceScreen';

export const accountRoutes = [
  { name: 'SignIn', path: 'sign-in', component: SignInScreen, stages: ['signedOut'] },
  { name: 'Welcome', path: 'welcome', component: CreateWorkspaceScreen, stages: ['noWorkspace'] },
];
