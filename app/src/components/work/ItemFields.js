import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { reachableStatuses } from '../../../../rules/items';
import { SEVERITY_LOOKS } from '../../config/alertLooks';
import { ITEM_STATUS_LOOKS, PRIORITY_LOOKS } from '../../config/workLooks';
import { useAllReleases } from '../../hooks/data/releases';
import { useIsSolo, useMemberName, useMembers, useProfile } from '../../hooks/data/workspaces';
import { localDay } from '../../utils/localDay';
import { optionsOf } from '../../utils/options';
import { SelectField } from '../common/ChoiceFields';
import { DateField } from '../common/DateField';
import { FormField } from '../common/Fields';
import { Column, Row } from '../common/Layout';
import { LabelsField } from './LabelsField';

const PRIORITY_MEANINGS = { P0: 'Urgent', P1: 'High', P2: 'Normal', P3: 'Low' };
const PRIORITY_OPTIONS = optionsOf(PRIORITY_LOOKS).map(({ value }) => ({
  value,
  label: `${value} · ${PRIORITY_MEANINGS[value]}`,
}));
const SEVERITY_OPTIONS = [{ value: null, label: 'Not set' }, ...optionsOf(SEVERITY_LOOKS)];

/** Two fields side by side, or one under the other where they would not fit. */
const Pair = ({ children: [first, second] }) => (
  <Row wrap gap={12} style={styles.pair}>
    <Column style={styles.half}>{first}</Column>
    <Column style={styles.half}>{second}</Column>
  </Row>
);

function AssigneeField({ form, assignedId }) {
  const nameOf = useMemberName();
  const memberIds = useMembers().data?.map(({ userId }) => userId) ?? [];
  const options = [
    { value: null, label: 'Unassigned' },
    ...[...new Set([...memberIds, assignedId])]
      .filter(Boolean)
      .map((id) => ({ value: id, label: nameOf(id) })),
  ];
  return (
    <FormField form={form} name="assigneeId" as={SelectField} label="Assignee" options={options} />
  );
}

function ReleaseField({ form, projectId, linkedId }) {
  const options = useAllReleases()
    .filter((release) => release.projectId === projectId)
    .filter(({ id, state }) => state !== 'cancelled' || id === linkedId)
    .map(({ id, version }) => ({ value: id, label: version }));
  const chosenId = useWatch({ control: form.control, name: 'releaseId' });
  if (chosenId && !options.some(({ value }) => value === chosenId)) {
    options.push({ value: chosenId, label: 'Unknown release' });
  }
  return (
    <FormField
      form={form}
      name="releaseId"
      as={SelectField}
      label="Release"
      options={[{ value: null, label: 'No release' }, ...options]}
    />
  );
}

/** An item's fields from the title on. `start` is the item as the form began with it. */
export function ItemFields({ form, start, labels }) {
  const [type, projectId, steps] = useWatch({
    control: form.control,
    name: ['type', 'projectId', 'stepsToReproduce'],
  });
  const isAnothers = ![null, useProfile()?.id].includes(start.assigneeId);
  const hasAssignee = !useIsSolo() || isAnothers;
  const field = (name, label, props) => (
    <FormField form={form} name={name} label={label} {...props} />
  );
  const select = (name, label, options) => field(name, label, { as: SelectField, options });
  return (
    <>
      {field('title', 'Title')}
      {field('description', 'Description', { multiline: true })}
      {(type === 'bug' || steps !== null) &&
        field('stepsToReproduce', 'Steps to reproduce', { multiline: true })}
      {type === 'bug' && (
        <Pair>
          {select('severity', 'Severity', SEVERITY_OPTIONS)}
          {field('environment', 'Environment', { autoCapitalize: 'none' })}
        </Pair>
      )}
      <Pair>
        {select('priority', 'Priority', PRIORITY_OPTIONS)}
        {select('status', 'Status', optionsOf(ITEM_STATUS_LOOKS, reachableStatuses(start.status)))}
      </Pair>
      {hasAssignee && <AssigneeField form={form} assignedId={start.assigneeId} />}
      <Pair>
        <ReleaseField form={form} projectId={projectId} linkedId={start.releaseId} />
        {field('dueDate', 'Due date', { as: DateField, min: start.id ? undefined : localDay() })}
      </Pair>
      <FormField form={form} name="labels" as={LabelsField} isTyped known={labels} />
    </>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start', rowGap: 16 },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 160, minWidth: 0 },
});
