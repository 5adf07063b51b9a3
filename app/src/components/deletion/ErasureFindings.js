import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';

function Example({ before, after }) {
  return (
    <Column gap={2}>
      {Boolean(before) && (
        <Text variant="small" color="secondary">
          {before}
        </Text>
      )}
      <Text variant="small">{before ? `→ ${after}` : after}</Text>
    </Column>
  );
}

/** Every kind of record that holds a customer, with its count and a few examples. */
export function ErasureFindings({ title, kinds }) {
  return (
    <Card title={title}>
      {kinds.map(({ kind, label, count, examples }) => (
        <Column key={kind} gap={6}>
          <Row spread accessible>
            <Text variant="strong">{label}</Text>
            <Text variant="strong">{count.toLocaleString()}</Text>
          </Row>
          {examples.map((example, index) => (
            <Example key={index} {...example} />
          ))}
        </Column>
      ))}
    </Card>
  );
}
