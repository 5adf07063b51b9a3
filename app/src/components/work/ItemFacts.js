import { useNavigation } from '@react-navigation/native';
import { SEVERITY_LOOKS } from '../../config/alertLooks';
import { useRelease } from '../../hooks/data/releases';
import { useIsSolo, useMemberName, useProject } from '../../hooks/data/workspaces';
import { formatDay, formatMoment } from '../../utils/format';
import { Card } from '../common/Card';
import { FactRow } from '../common/Facts';
import { LinkedAlertRow } from './LinkedAlert';

export function ItemFacts({ item }) {
  const navigation = useNavigation();
  const project = useProject(item.projectId);
  const release = useRelease(item.releaseId).data;
  const nameOf = useMemberName();
  const assignee = item.assigneeId ? nameOf(item.assigneeId) : 'Unassigned';
  const facts = [
    { icon: 'cube-outline', label: 'Project', value: project?.name },
    { icon: 'person-outline', label: 'Assignee', value: !useIsSolo() && assignee },
    {
      icon: 'rocket-outline',
      label: 'Release',
      value: release?.version,
      onPress: () => navigation.navigate('ReleaseDetail', { id: item.releaseId }),
    },
    { icon: 'calendar-outline', label: 'Due', value: item.dueDate && formatDay(item.dueDate) },
    { icon: 'warning-outline', label: 'Severity', value: SEVERITY_LOOKS[item.severity]?.label },
    { icon: 'server-outline', label: 'Environment', value: item.environment },
    { icon: 'pricetag-outline', label: 'Labels', value: item.labels.join(', ') },
    {
      icon: 'checkmark-circle-outline',
      label: 'Resolved',
      value: item.resolvedAt && formatMoment(item.resolvedAt),
    },
  ];
  return (
    <Card title="Details">
      {item.alertId && <LinkedAlertRow alertId={item.alertId} />}
      {facts
        .filter(({ value }) => value)
        .map((fact) => (
          <FactRow key={fact.label} {...fact} />
        ))}
    </Card>
  );
}
