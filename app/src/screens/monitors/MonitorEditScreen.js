import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { ArchivedNotice } from '../../components/common/ArchivedNotice';
import { Button } from '../../components/common/Button';
import { ChipField, SegmentedField } from '../../components/common/ChoiceFields';
import { ErrorText, FormField } from '../../components/common/Fields';
import { StackScreen } from '../../components/common/Screen';
import { NotLoaded } from '../../components/common/States';
import { OwnersOnly } from '../../components/deletion/OwnersOnly';
import {
  FailuresField,
  HeartbeatFields,
  HttpCheckFields,
} from '../../components/monitors/MonitorFields';
import { SEVERITY_LOOKS } from '../../config/alertLooks';
import { MONITOR_KIND_LOOKS } from '../../config/monitorLooks';
import { useMonitor, useSaveMonitor } from '../../hooks/data/monitors';
import { useProjectById } from '../../hooks/data/projects';
import { useCan, useFollowWorkspace } from '../../hooks/data/workspaces';
import { useGoBack } from '../../hooks/ui/useGoBack';
import { useLeaveGuard } from '../../hooks/ui/useLeaveGuard';
import { useMonitorForm, usualTiming } from '../../hooks/ui/useMonitorForm';
import { optionsOf } from '../../utils/options';

const KINDS = {
  heartbeat: {
    Fields: HeartbeatFields,
    example: 'Nightly backup',
    hint: 'Your job reports to Watchpost, which alerts when it fails or goes quiet.',
  },
  http: {
    Fields: HttpCheckFields,
    example: 'Storefront',
    hint: 'Watchpost calls an address, and alerts when that keeps failing.',
  },
};

function MonitorForm({ projectId, current, navigation }) {
  // As it was when the form opened, so that only what the user changes is sent.
  const [monitor] = useState(current);
  const form = useMonitorForm(monitor);
  const kind = useWatch({ control: form.control, name: 'kind' });
  const { dirtyFields } = form.formState;
  const markSaved = useLeaveGuard(['name', 'url', 'cron'].some((name) => dirtyFields[name]));
  const goBack = useGoBack();
  const save = useSaveMonitor({ projectId, monitor }, ({ id }) => {
    markSaved();
    if (monitor) goBack();
    else navigation.replace('MonitorDetail', { id });
  });
  const { Fields, example, hint } = KINDS[kind];

  function chooseKind(chosen) {
    const { intervalMinutes, failuresToAlert } = usualTiming(chosen);
    const values = { ...form.getValues(), kind: chosen, intervalMinutes, failuresToAlert };
    form.reset(values, { keepDefaultValues: true });
  }

  const footer = (
    <>
      <ErrorText error={save.error} />
      <Button
        label={monitor ? 'Save' : 'Create monitor'}
        busy={save.busy}
        onPress={form.handleSubmit((fields) => save.run(fields))}
      />
    </>
  );
  return (
    <StackScreen title={monitor ? 'Edit monitor' : 'New monitor'} footer={footer}>
      {!monitor && (
        <SegmentedField
          label="Kind"
          hint={hint}
          options={optionsOf(MONITOR_KIND_LOOKS)}
          value={kind}
          onChange={chooseKind}
        />
      )}
      <FormField form={form} name="name" label="Name" placeholder={example} />
      <Fields form={form} />
      <FailuresField form={form} />
      <FormField
        form={form}
        name="severity"
        label="Severity"
        as={ChipField}
        options={optionsOf(SEVERITY_LOOKS)}
        hint="Only a critical alert is pushed during quiet hours."
      />
      {!monitor && (
        <FormField form={form} name="environment" label="Environment" autoCapitalize="none" />
      )}
    </StackScreen>
  );
}

/** Takes `{id}` to edit a monitor, or `{projectId}` to create one. */
export function MonitorEditScreen({ route, navigation }) {
  const { id, projectId } = route.params ?? {};
  const monitor = useMonitor(id);
  // A link may be for a workspace other than the open one, where the user's role differs.
  const project = useProjectById(monitor.data?.projectId ?? projectId).data;
  useFollowWorkspace(project?.workspaceId);
  const canManage = useCan('manageProjects');
  if (id && !monitor.data) {
    return (
      <StackScreen title="Edit monitor">
        <NotLoaded query={monitor} what="This monitor" />
      </StackScreen>
    );
  }
  if (!canManage || project?.archived) {
    return (
      <StackScreen title={id ? 'Edit monitor' : 'New monitor'}>
        {canManage ? <ArchivedNotice /> : <OwnersOnly />}
      </StackScreen>
    );
  }
  return <MonitorForm projectId={projectId} current={monitor.data} navigation={navigation} />;
}
