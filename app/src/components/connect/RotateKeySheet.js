import { useState } from 'react';
import { useRotateKey } from '../../hooks/data/projects';
import { Button } from '../common/Button';
import { ChipField } from '../common/ChoiceFields';
import { ErrorText } from '../common/Fields';
import { Sheet } from '../common/Sheet';

const GRACE_OPTIONS = [
  { value: '0', label: 'At once' },
  { value: '1', label: 'In 1 hour' },
  { value: '24', label: 'In 1 day' },
  { value: '168', label: 'In 7 days' },
  { value: '720', label: 'In 30 days' },
];

export function RotateKeySheet({ projectId, onRotated, onClose }) {
  const [hours, setHours] = useState('0');
  const rotate = useRotateKey(projectId, () => {
    onClose();
    onRotated?.();
  });
  const footer = (
    <Button
      kind="danger"
      label="Rotate ingest key"
      busy={rotate.busy}
      onPress={() => rotate.run(Number(hours))}
    />
  );
  return (
    <Sheet title="Rotate the ingest key?" footer={footer} onClose={onClose}>
      <ChipField
        label="The old key ends"
        hint={
          hours === '0'
            ? 'Right for a leaked key. Events are refused until you give your apps the new one.'
            : 'Every key that works now goes on working until then, so apps have time to update.'
        }
        options={GRACE_OPTIONS}
        value={hours}
        onChange={setHours}
      />
      <ErrorText error={rotate.error} />
    </Sheet>
  );
}
