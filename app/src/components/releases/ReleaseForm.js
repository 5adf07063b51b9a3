import { useState } from 'react';
import { id } from '../../../../rules/fields';
import { newRelease, versionTaken } from '../../../../rules/releases';
import { RELEASE_STATE_LOOKS } from '../../config/workLooks';
import { useAllReleases } from '../../hooks/data/releases';
import { useRulesForm } from '../../hooks/ui/useRulesForm';
import { useSaveAndLeave } from '../../hooks/ui/useSaveAndLeave';
import { optionsOf } from '../../utils/options';
import { Button } from '../common/Button';
import { ChipField } from '../common/ChoiceFields';
import { DateField } from '../common/DateField';
import { FormField } from '../common/Fields';
import { ProjectField } from '../common/ProjectField';
import { StackScreen } from '../common/Screen';

const withNewVersion = (others) =>
  newRelease
    .extend({ projectId: id() })
    .refine(
      ({ projectId, version }) =>
        !others.some((other) => other.projectId === projectId && other.version === version),
      { path: ['version'], error: ({ input }) => versionTaken(input.version) },
    );

/** The whole screen for a release's fields. `onSave(values, start)` queues the write. */
export function ReleaseForm({ title, release, onSave }) {
  const [start] = useState(release);
  const others = useAllReleases().filter((other) => other.id !== start.id);
  const form = useRulesForm(withNewVersion(others), start);
  const save = useSaveAndLeave(form)((values) => onSave(values, start));
  return (
    <StackScreen title={title} footer={<Button label="Save" onPress={save} />}>
      {!start.id && <FormField form={form} name="projectId" as={ProjectField} />}
      <FormField
        form={form}
        name="version"
        label="Version"
        placeholder="1.4.0"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormField form={form} name="targetDate" as={DateField} label="Target date" />
      <FormField
        form={form}
        name="state"
        as={ChipField}
        label="State"
        options={optionsOf(RELEASE_STATE_LOOKS)}
      />
    </StackScreen>
  );
}
