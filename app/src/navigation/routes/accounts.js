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

const SIGNED_IN = ['noWorkspace', 'inWorkspace'];

export const accountRoutes = [
  { name: 'SignIn', path: 'sign-in', component: SignInScreen, stages: ['signedOut'] },
  { name: 'LinkSignIn', path: 'sign-in/link', component: LinkSignInScreen, stages: ['link'] },
  { name: 'Google', path: 'sign-in/google', component: GoogleReturnScreen, stages: ['google'] },
  { name: 'Server', path: 'sign-in/server', component: OtherServerScreen, stages: ['otherServer'] },
  { name: 'Invite', path: 'invite', component: InviteScreen, stages: ['invite'] },
  { name: 'Welcome', path: 'welcome', component: CreateWorkspaceScreen, stages: ['noWorkspace'] },
  { name: 'Settings', path: 'settings', component: SettingsScreen, stages: SIGNED_IN },
  { name: 'Devices', path: 'settings/devices', component: DevicesScreen, stages: SIGNED_IN },
  { name: 'Workspace', path: 'settings/workspace', component: WorkspaceScreen },
  { name: 'NewWorkspace', path: 'workspaces/new', component: NewWorkspaceScreen },
  { name: 'Members', path: 'members', component: MembersScreen },
  { name: 'Projects', path: 'projects', component: ProjectsScreen },
  { name: 'NewProject', path: 'projects/new', component: NewProjectScreen },
  { name: 'Project', path: 'projects/:id', component: ProjectScreen },
];
