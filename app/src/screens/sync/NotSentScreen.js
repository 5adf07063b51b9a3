import { SectionLabel } from '../../components/common/Card';
import { Column } from '../../components/common/Layout';
import { Notice } from '../../components/common/Notice';
import { StackScreen } from '../../components/common/Screen';
import { EmptyState } from '../../components/common/States';
import { WriteCard } from '../../components/sync/WriteCard';
import { isWaiting } from '../../services/sync/queue/plans';
import { useWriteQueue } from '../../services/sync/writeQueue';
import { SPACE } from '../../theme/tokens';

const Section = ({ title, writes, navigate }) =>
  writes.length > 0 && (
    <Column gap={SPACE.list}>
      <SectionLabel>{`${title} · ${writes.length}`}</SectionLabel>
      {writes.map((write) => (
        <WriteCard key={write.id} write={write} navigate={navigate} />
      ))}
    </Column>
  );

export function NotSentScreen({ navigation }) {
  const writes = useWriteQueue((queue) => queue.writes);
  return (
    <StackScreen title="Not sent">
      {writes.some(({ isUnsaved }) => isUnsaved) && (
        <Notice tone="rose" icon="warning">
          This device has no room to store some of these. They are lost if the app closes before
          they are sent, so keep it open or copy your text.
        </Notice>
      )}
      <Section
        title="Needs your decision"
        writes={writes.filter((write) => !isWaiting(write))}
        navigate={navigation.navigate}
      />
      <Section title="Waiting to be sent" writes={writes.filter(isWaiting)} />
      {writes.length === 0 && (
        <EmptyState
          icon="cloud-done-outline"
          tone="green"
          title="Everything is sent"
          message="Changes that you make offline wait here until the server has them."
        />
      )}
    </StackScreen>
  );
}
