import { useState } from 'react';
import { alertFormOf } from '../../../../rules/alerts';
import { TitleAndSeverity } from '../../components/alerts/TitleAndSeverity';
import { Button } from '../../components/common/Button';
import { StackScreen } from '../../components/common/Screen';
import { NotLoaded } from '../../components/common/States';
import { editAlert, useAlert } from '../../hooks/data/alerts';
import { useLastKnown } from '../../hooks/ui/useLastKnown';
import { useRulesForm } from '../../hooks/ui/useRulesForm';
import { useSaveAndLeave } from '../../hooks/ui/useSaveAndLeave';

const TITLE = 'Edit alert';

function EditForm({ alert }) {
  // The edit is based on what the form opened with, so that a change meanwhile is not undone.
  const [seen] = useState(alert);
  const { title, severity } = seen;
  const form = useRulesForm(alertFormOf(seen), { title, severity });
  const submit = useSaveAndLeave(form);
  const save = submit((values) => editAlert(seen, values));

  const footer = <Button label="Save" onPress={save} />;
  return (
    <StackScreen title={TITLE} footer={footer}>
      <TitleAndSeverity form={form} />
    </StackScreen>
  );
}

export function EditAlertScreen({ route }) {
  const query = useAlert(route.params.id);
  const alert = useLastKnown(query.data);
  if (alert) return <EditForm alert={alert} />;
  return (
    <StackScreen title={TITLE}>
      <NotLoaded query={query} what="This alert" />
    </StackScreen>
  );
}
