import { useProject, useProjects } from '../../hooks/data/workspaces';
import { formatMeasure } from '../../utils/format';
import { ChartCard } from './ChartCard';

const aroundZero = (values) => ({
  min: Math.min(0, ...values),
  max: Math.max(0, ...values) || 1,
  nice: true,
});

/** Its latest value over its days. Which way is better is not known, so it has no trend. */
export function CustomMetricCard({ metric: { projectId, label, unit, points, value }, days }) {
  const project = useProject(projectId);
  const isOneOfMany = useProjects().data?.length > 1;
  return (
    <ChartCard
      chart={{
        title: [label, isOneOfMany && project?.name].filter(Boolean).join(' · '),
        figures: ['custom'],
        range: aroundZero,
        source: 'The figure is the latest value.',
      }}
      insights={{ days, custom: { points, value, previous: null, trend: null } }}
      looks={{ custom: { label, tone: 'blue', format: (number) => formatMeasure(number, unit) } }}
    />
  );
}
