import { PasteLinkButton } from '../../components/accounts/PasteLinkButton';
import { Button } from '../../components/common/Button';
import { WelcomeScreen } from '../../components/common/WelcomeScreen';
import { useWorkspaceForm, WorkspaceForm } from '../../components/workspaces/WorkspaceForm';
import { INVITE_HINT } from '../../components/workspaces/WorkspaceSwitcher';
import { useCreateWorkspace } from '../../hooks/data/workspaces';

export function CreateWorkspaceScreen({ navigation }) {
  return (
    <WelcomeScreen
      title="Create a workspace"
      subtitle="For you alone, or for a team that you invite later."
      below={
        <>
          <PasteLinkButton label="Join with an invite" hint={INVITE_HINT} small />
          <Button
            label="Your account"
            kind="plain"
            small
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      <WorkspaceForm form={useWorkspaceForm()} create={useCreateWorkspace()} />
    </WelcomeScreen>
  );
}
