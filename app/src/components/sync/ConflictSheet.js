import { isRefused } from '../../services/sync/queue/plans';
import { markWritesSeen, useWriteQueue } from '../../services/sync/writeQueue';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { WriteCard } from './WriteCard';

const isNewConflict = (write) => write.problem && !isRefused(write) && !write.isSeen;

/** Opens by itself over any screen. Closing it leaves the conflicts in the "Not sent" list. */
export function ConflictSheet({ navigate }) {
  const conflicts = useWriteQueue((queue) => queue.writes).filter(isNewConflict);
  if (conflicts.length === 0) return null;
  const close = () => markWritesSeen(conflicts.map(({ id }) => id));
  const leaveFor = (...route) => close().then(() => navigate(...route));
  return (
    <Sheet
      title="Needs your decision"
      onClose={close}
      footer={<Button label="Decide later" kind="secondary" onPress={close} />}
    >
      <Text color="secondary">The server’s version stays unless you choose yours.</Text>
      {conflicts.map((write) => (
        <WriteCard key={write.id} write={write} navigate={leaveFor} />
      ))}
    </Sheet>
  );
}
