import { subDays } from 'date-fns/subDays';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { id } from '../../../../rules/fields';
import { KNOWN_METRICS, manualPoint } from '../../../../rules/metrics';
import { useShownProject } from '../../hooks/data/insights';
import { addMetricPoint, deleteMetricPoint, editMetricPoint } from '../../hooks/data/metrics';
import { useGoBack } from '../../hooks/ui/useGoBack';
import { useLeaveGuard } from '../../hooks/ui/useLeaveGuard';
import { useRulesForm } from '../../hooks/ui/useRulesForm';
import { confirm } from '../../services/ui/confirm';
import { localDay } from '../../utils/localDay';
import { optionsOf } from '../../utils/options';
import { AiAssist, EMPTY_AI_BOX } from '../ai/AiAssist';
import { Button } from '../common/Button';
import { ChipField, SelectField } from '../common/ChoiceFields';
import { DateField } from '../common/DateField';
import { FormField } from '../common/Fields';
import { IconButton } from '../common/IconButton';
import { Notice } from '../common/Notice';
import { StackScreen } from '../common/Screen';

const METRIC_OPTIONS = optionsOf({ ...KNOWN_METRICS, custom: { label: 'Custom' } });

const formSchema = manualPoint.safeExtend({ projectId: id('Project') });

const DELETE_QUESTION = {
  title: 'Delete this value?',
  message: 'It leaves the charts too. Saved reports keep it.',
  action: 'Delete',
  danger: true,
};

/** The unit field is a custom metric's alone. A known metric's unit is fixed. */
const formValuesOf = ({ name, customName, value, unit, day }) => ({
  name,
  customName: customName ?? '',
  value: String(value),
  unit: (name === 'custom' && unit) || '',
  day,
});

const draftValuesOf = (draft) =>
  formValuesOf({ ...draft, day: localDay(subDays(new Date(), draft.daysAgo)) });

/** Adds a value, or edits `point`. An automatic point is not changed, but given a manual one. */
export function MetricForm({ point: livePoint, projects, isDeleted }) {
  // As it was when the form opened, so that a teammate's edit meanwhile is seen as a conflict.
  const [point] = useState(livePoint);
  const [shownProjectId] = useShownProject();
  const form = useRulesForm(formSchema, {
    ...EMPTY_AI_BOX,
    projectId: point?.projectId ?? shownProjectId ?? projects[0].id,
    ...formValuesOf(point ?? { name: 'crash_free_rate', value: '', day: localDay() }),
  });
  const known = KNOWN_METRICS[useWatch({ control: form.control, name: 'name' })];
  const markSaved = useLeaveGuard(form.formState.isDirty);
  const goBack = useGoBack();

  function leave() {
    markSaved();
    goBack();
  }

  const fill = (values) =>
    Object.entries(values).forEach(([field, value]) =>
      form.setValue(field, value, { shouldDirty: true }),
    );

  const save = form.handleSubmit(async ({ projectId, ...fields }) => {
    if (point?.source === 'manual' && !isDeleted) await editMetricPoint(point, fields);
    else await addMetricPoint(projectId, fields);
    leave();
  });

  async function remove() {
    if (!(await confirm(DELETE_QUESTION))) return;
    leave();
    await deleteMetricPoint(point);
  }

  return (
    <StackScreen
      title="Metric entry"
      actions={
        point &&
        !isDeleted && <IconButton icon="trash-outline" label="Delete value" onPress={remove} />
      }
      footer={<Button label="Save value" busy={form.formState.isSubmitting} onPress={save} />}
    >
      {!point && <AiAssist form={form} kind="metric" valuesOf={draftValuesOf} />}
      {isDeleted && <Notice>This value was deleted. Saving adds it again.</Notice>}
      {point?.source === 'auto' && (
        <Notice tone="sky">A source sent this value. Saving adds a manual one, which wins.</Notice>
      )}
      <FormField
        form={form}
        name="name"
        as={ChipField}
        label="Metric"
        options={METRIC_OPTIONS}
        onChange={(name) => fill({ name, ...(name !== 'custom' && { customName: '', unit: '' }) })}
      />
      {!known && <FormField form={form} name="customName" label="Name" placeholder="Build time" />}
      {!point && (
        <FormField
          form={form}
          name="projectId"
          as={SelectField}
          label="Project"
          options={projects.map((project) => ({ value: project.id, label: project.name }))}
        />
      )}
      <FormField
        form={form}
        name="value"
        label={known ? `Value (${known.unit})` : 'Value'}
        // An iPhone's decimal pad has no minus, which only a custom value can need.
        keyboardType={known ? 'decimal-pad' : 'numbers-and-punctuation'}
        onSubmitEditing={save}
      />
      {!known && (
        <FormField form={form} name="unit" label="Unit" placeholder="min" autoCapitalize="none" />
      )}
      <FormField
        form={form}
        name="day"
        as={DateField}
        label="Date"
        required
        max={localDay()}
        hint="A metric has one value a day. You are asked before this replaces another."
      />
    </StackScreen>
  );
}
