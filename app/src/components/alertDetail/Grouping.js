import { useState } from 'react';
import { plural } from '../../../../rules/text';
import { useGrouping } from '../../hooks/data/alertDetails';
import { Card } from '../common/Card';
import { GroupRow, RowGroup } from '../common/RowGroup';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { FoldedText } from '../events/FoldedText';
import { MergedParts } from './MergedParts';

const TITLE = 'Why these events are together';

const REASONS = {
  fingerprint: 'Their sender gave them the same fingerprint.',
  message:
    'They say the same, from the same place. <*> stands for a value, such as an id or a path, that may differ.',
  variants:
    'This place kept opening alerts that differed only where it says <varies>, so later ones share this alert.',
  address: 'None of them could reach this address, wherever it was called from.',
};

function Evidence({ title, lines }) {
  const text = lines?.filter(Boolean).join('\n');
  if (!text) return null;
  return (
    <Card title={title}>
      <FoldedText text={text} variant="code" />
    </Card>
  );
}

function Reason({ alert, grouping, onClose }) {
  const { by, pattern, type, frames, variants, address, parts } = grouping;
  const wasMerged = parts.length > 0 ? ' Others came with a merge.' : '';
  return (
    <Sheet title={TITLE} onClose={onClose}>
      <Text color="secondary">{REASONS[by] + wasMerged}</Text>
      {by === 'fingerprint' && <Evidence title="Fingerprint" lines={[alert.fingerprint]} />}
      <Evidence title="Address" lines={[address]} />
      <Evidence title="Message" lines={[pattern]} />
      <Evidence title="Latest variants" lines={variants} />
      <Evidence title="Error type" lines={[type]} />
      <Evidence
        title="Frames that count"
        lines={frames?.map((frame) => frame.trim() || '(minified)')}
      />
    </Sheet>
  );
}

/** The callers of an unreachable dependency, what was merged in, and the way to the reason. */
export function Grouping({ alert }) {
  const [isOpen, setOpen] = useState(false);
  const grouping = useGrouping(alert.id).data;
  if (!grouping) return null;
  const { places = [], parts } = grouping;
  return (
    <>
      {places.length > 1 && (
        <Evidence
          title={`Called from ${plural(places.length, 'place')} lately`}
          lines={places.map(({ place, count }) => `${place} × ${count}`)}
        />
      )}
      {parts.length > 0 && <MergedParts alert={alert} parts={parts} />}
      <RowGroup>
        <GroupRow icon="layers-outline" label={TITLE} onPress={() => setOpen(true)} />
      </RowGroup>
      {isOpen && <Reason alert={alert} grouping={grouping} onClose={() => setOpen(false)} />}
    </>
  );
}
