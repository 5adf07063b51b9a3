import { useEscalation } from '../../hooks/data/onCall';
import { useMemberName } from '../../hooks/data/workspaces';
import { formatTime } from '../../utils/format';
import { Column } from '../common/Layout';
import { Text } from '../common/Text';
import { describeStep } from './describeStep';

/** Each step that an alert has taken through the rota, and why. Nothing without a rota. */
export function EscalationSteps({ alertId }) {
  const steps = useEscalation(alertId)?.steps ?? [];
  const nameOf = useMemberName();
  if (steps.length === 0) return null;
  return (
    <Column gap={6} role="list" aria-label="Steps through the rota">
      {steps.map((step, place) => (
        <Text key={place} role="listitem" variant="small">
          {formatTime(step.at)} · {describeStep(step, nameOf)}
        </Text>
      ))}
    </Column>
  );
}
