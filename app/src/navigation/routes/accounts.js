import { NewProjectScreen } from '../../screens/projects/NewProjectScreen';
import { ProjectScreen } from '../../screens/projects/ProjectScreen';
import { ProjectsScreen } from '../../screens/projects/ProjectsScreen';
import { DevicesScreen } from '../../screens/settings/DevicesScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { GoogleReturnScreen } from '../../screens/signIn/GoogleReturnScreen';
import { InviteScreen } from '../../screens/signIn/InviteScreen';
import { LinkSignInScreen } from '../../screens/signIn/LinkSignInScreen';
import { OtherServerScreen } from '../../screens/signIn/OtherServerScreen';
import { SignInScreen } from '../../screens/signIn/SignInScreen';
import { CreateWorkspaceScreen } from '../../screens/workspaces/CreateWorkspaceScreen';
import { MembersScreen } from '../../screens/workspaces/MembersScreen';
import { NewWorkspaceScreen } from '../../screens/workspaces/NewWorkspaceScreen';
import { WorkspaceScreen } from '../../screens/workspaces/WorkspaceScreen';
import { forOwner } from '../forOwner';

const SIGNED_IN = ['noWorkspace', 'inWorkspace'];

export const accountRoutes = [
  { name: 'SignIn', path: 'sign-in', screen: () => SignInScreen, stages: ['signedOut'] },
  { name: 'LinkSignIn', path: 'sign-in/link', screen: () => LinkSignInScreen, stages: ['link'] },
  { name: 'Google', path: 'sign-in/google', screen: () => GoogleReturnScreen, stages: ['google'] },
  {
    name: 'Server',
    path: 'sign-in/server',
    screen: () => OtherServerScreen,
    stages: ['otherServer'],
  },
  { name: 'Invite', path: 'invite', screen: () => InviteScreen, stages: ['invite'] },
  {
    name: 'Welcome',
    path: 'welcome',
    screen: () => CreateWorkspaceScreen,
    stages: ['noWorkspace'],
  },
  { name: 'Settings', path: 'settings', screen: () => SettingsScreen, stages: SIGNED_IN },
  { name: 'Devices', path: 'settings/devices', screen: () => DevicesScreen, stages: SIGNED_IN },
  { name: 'Workspace', path: 'settings/workspace', screen: () => WorkspaceScreen },
  { name: 'NewWorkspace', path: 'workspaces/new', screen: () => NewWorkspaceScreen },
  { name: 'Members', path: 'members', screen: () => MembersScreen },
  { name: 'Projects', path: 'projects', screen: () => ProjectsScreen },
  {
    name: 'NewProject',
    path: 'projects/new',
    screen: () => forOwner(NewProjectScreen, 'New project'),
  },
  { name: 'Project', path: 'projects/:id', screen: () => ProjectScreen },
];
