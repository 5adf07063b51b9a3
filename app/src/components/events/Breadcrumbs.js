import { format } from 'date-fns/format';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { FoldedText } from './FoldedText';
import { pairsOf } from './Pairs';

const SHOWN_AT_FIRST = 5;
const LEVEL_TONES = new Map([
  ['fatal', 'rose'],
  ['error', 'orange'],
  ['warning', 'amber'],
]);

const dataText = (data) =>
  pairsOf(data)
    .map(([name, value]) => `${name}: ${typeof value === 'object' ? JSON.stringify(value) : value}`)
    .join('\n');

function Breadcrumb({ timestamp, category, level, message, data }) {
  const tone = LEVEL_TONES.get(level);
  const details = dataText(data);
  return (
    <Column gap={4} role="listitem">
      <Row spread>
        <Tag label={[category ?? 'log', tone && level].filter(Boolean).join(' · ')} tone={tone} />
        <Text variant="meta" color="secondary" style={styles.time}>
          {timestamp && format(timestamp, 'HH:mm:ss')}
        </Text>
      </Row>
      {Boolean(message) && <FoldedText variant="small" text={message} />}
      {details !== '' && <FoldedText variant="code" color="secondary" text={details} />}
    </Column>
  );
}

export function Breadcrumbs({ breadcrumbs }) {
  const [showsAll, setShowsAll] = useState(false);
  if (breadcrumbs.length === 0) return null;
  const newestFirst = [...breadcrumbs].reverse();
  const shown = showsAll ? newestFirst : newestFirst.slice(0, SHOWN_AT_FIRST);
  return (
    <Card title="Breadcrumbs, newest first">
      <Column gap={14} role="list">
        {shown.map((breadcrumb, index) => (
          <Breadcrumb key={index} {...breadcrumb} />
        ))}
      </Column>
      {shown.length < breadcrumbs.length && (
        <Button
          small
          kind="secondary"
          label={`Show ${breadcrumbs.length - shown.length} earlier`}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ time: { flexShrink: 0 } });
