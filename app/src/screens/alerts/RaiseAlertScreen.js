import { newAlert } from '../../../../rules/alerts';
import { id } from '../../../../rules/fields';
import { AiAssist, EMPTY_AI_BOX } from '../../components/ai/AiAssist';
import { TitleAndSeverity } from '../../components/alerts/TitleAndSeverity';
import { Button } from '../../components/common/Button';
import { FormField } from '../../components/common/Fields';
import { ProjectField } from '../../components/common/ProjectField';
import { StackScreen } from '../../components/common/Screen';
import { WithProject } from '../../components/common/WithProject';
import { raiseAlert } from '../../hooks/data/alerts';
import { useAlertFilters } from '../../hooks/ui/useAlertFilters';
import { useRulesForm } from '../../hooks/ui/useRulesForm';
import { useSaveAndLeave } from '../../hooks/ui/useSaveAndLeave';
import { useConnection } from '../../services/sync/connection';
import { showToast } from '../../services/ui/toast';

const TITLE = 'Raise an alert';
const BLANK = { title: '', message: '', severity: 'error', environment: 'production' };

const raiseForm = newAlert.extend({ projectId: id('Project') });

function RaiseForm({ projectId }) {
  const form = useRulesForm(raiseForm, { ...BLANK, ...EMPTY_AI_BOX, projectId });
  const submit = useSaveAndLeave(form);
  const raise = submit(async (fields) => {
    await raiseAlert(fields);
    if (!useConnection.getState().online)
      showToast('Not raised yet. Nobody is told until it is sent');
  });

  return (
    <StackScreen title={TITLE} footer={<Button label="Raise alert" onPress={raise} />}>
      <FormField form={form} name="projectId" as={ProjectField} />
      <AiAssist form={form} kind="alert" />
      <TitleAndSeverity form={form} />
      <FormField form={form} name="message" label="Message" placeholder="Optional" multiline />
      <FormField
        form={form}
        name="environment"
        label="Environment"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </StackScreen>
  );
}

export function RaiseAlertScreen() {
  return (
    <WithProject title={TITLE} wantedId={useAlertFilters().filters.projectId}>
      {(projectId) => <RaiseForm projectId={projectId} />}
    </WithProject>
  );
}
