import { ALERT_STATUS_LOOKS, SEVERITY_LOOKS } from '../../config/alertLooks';
import { ITEM_STATUS_LOOKS, PRIORITY_LOOKS } from '../../config/workLooks';
import { useRelease } from '../../hooks/data/releases';
import { useMemberName, useProject } from '../../hooks/data/workspaces';
import { formatDay } from '../../utils/format';
import { Row } from '../common/Layout';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';

const FIELD_NAMES = { body: 'Text', customName: 'Name', day: 'Date' };

const LOOKS = {
  priority: PRIORITY_LOOKS,
  severity: SEVERITY_LOOKS,
  status: { ...ITEM_STATUS_LOOKS, ...ALERT_STATUS_LOOKS },
};

const DAY_FIELDS = ['dueDate', 'targetDate', 'day'];
const WORD_FIELDS = ['state', 'type'];

function sentenceCase(name) {
  const words = name.replace(/[A-Z]|_/g, (mark) => ` ${mark.replace('_', '')}`).toLowerCase();
  return words[0].toUpperCase() + words.slice(1);
}

/** "Steps to reproduce" for stepsToReproduce, and "Assignee" for assigneeId. */
export const fieldName = (field) => FIELD_NAMES[field] ?? sentenceCase(field.replace(/Id$/, ''));

const MemberName = ({ id }) => useMemberName()(id);

const ProjectName = ({ id }) => useProject(id)?.name ?? 'Unknown project';

function ReleaseName({ id }) {
  const { data, error } = useRelease(id);
  return data?.version ?? (error ? 'Unknown release' : '…');
}

function wordsFor(field, value) {
  if (field === 'assigneeId') return <MemberName id={value} />;
  if (field === 'projectId') return <ProjectName id={value} />;
  if (field === 'releaseId') return <ReleaseName id={value} />;
  if (DAY_FIELDS.includes(field)) return formatDay(value);
  if (WORD_FIELDS.includes(field)) return sentenceCase(value);
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  return [value].flat().join(', ');
}

/** A field's value as its own screen shows it. */
export function FieldValue({ field, value }) {
  if (value === null || value.length === 0) return <Text color="secondary">None</Text>;
  const look = LOOKS[field]?.[value];
  return look ? (
    <Row>
      <Tag {...look} />
    </Row>
  ) : (
    <Text selectable>{wordsFor(field, value)}</Text>
  );
}
