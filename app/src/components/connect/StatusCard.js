import { useSendTestEvent } from '../../hooks/data/connect';
import { useNow } from '../../hooks/ui/useNow';
import { formatAgo } from '../../utils/format';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconSquare } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';

function statusOf({ archived }, lastEventAt, now) {
  if (archived) return { icon: 'archive-outline', words: 'Archived, so events are refused' };
  if (!lastEventAt)
    return { icon: 'radio-outline', tone: 'sky', words: 'Waiting for the first event' };
  return { icon: 'checkmark', tone: 'green', words: `Last event ${formatAgo(lastEventAt, now)}` };
}

export function StatusCard({ project, lastEventAt }) {
  const { icon, tone, words } = statusOf(project, lastEventAt, useNow());
  const test = useSendTestEvent(project.id);
  return (
    <Card>
      <Row gap={12}>
        <IconSquare name={icon} tone={tone} size={44} />
        <Column grow gap={2}>
          <Text variant="meta" color="secondary">
            {project.name}
          </Text>
          <Text variant="heading" aria-live="polite">
            {words}
          </Text>
        </Column>
      </Row>
      {!project.archived && (
        <Button
          kind={lastEventAt ? 'secondary' : 'primary'}
          label="Send a test event"
          icon="paper-plane-outline"
          busy={test.busy}
          onPress={test.run}
        />
      )}
    </Card>
  );
}
