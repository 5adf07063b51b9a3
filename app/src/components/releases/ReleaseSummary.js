import { isPastDue } from '../../../../rules/items';
import { UPCOMING_STATES } from '../../../../rules/releases';
import { plural } from '../../../../rules/text';
import { RELEASE_STATE_LOOKS } from '../../config/workLooks';
import { formatDay } from '../../utils/format';
import { localDay } from '../../utils/localDay';
import { Meta } from '../common/Facts';
import { Column, Row } from '../common/Layout';
import { Progress } from '../common/Progress';
import { NotSentTag, Tag } from '../common/Tag';
import { Text } from '../common/Text';

/** Version, state, progress and dates, for a card. `variant` is the version's type. */
export function ReleaseSummary({ release, variant = 'heading', activeAlerts = 0 }) {
  const { version, state, targetDate, releasedAt, progress, doneCount, itemCount } = release;
  const isLate = UPCOMING_STATES.includes(state) && isPastDue({ dueDate: targetDate }, localDay());
  // Nothing is green while the release is failing.
  const isFailing = activeAlerts > 0;
  const tone = state === 'cancelled' || isFailing ? 'grey' : progress === 100 ? 'green' : 'blue';
  return (
    <Column gap={10}>
      <Row spread wrap>
        <Text variant={variant} style={{ flexShrink: 1, maxWidth: '100%' }}>
          {version}
        </Text>
        <Row wrap gap={6}>
          <NotSentTag record={release} />
          {isLate && <Tag label="Overdue" icon="alarm" tone="rose" />}
          {isFailing && <Tag label={plural(activeAlerts, 'open alert')} icon="flame" tone="rose" />}
          <Tag {...RELEASE_STATE_LOOKS[state]} {...(isFailing && { tone: 'grey' })} />
        </Row>
      </Row>
      <Progress label={`Progress of ${version}`} percent={progress} tone={tone} />
      <Row>
        <Column grow>
          <Row wrap gap={10}>
            <Meta icon="checkmark-circle-outline">
              {itemCount > 0 ? `${doneCount} of ${itemCount} done` : 'No items'}
            </Meta>
            {state === 'released' && releasedAt ? (
              <Meta icon="rocket-outline">Released {formatDay(releasedAt)}</Meta>
            ) : (
              <Meta icon="calendar-outline">
                {targetDate ? `Target ${formatDay(targetDate)}` : 'No target date'}
              </Meta>
            )}
          </Row>
        </Column>
        <Text variant="rowTitle">{progress}%</Text>
      </Row>
    </Column>
  );
}
