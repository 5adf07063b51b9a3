import { StyleSheet } from 'react-native';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { FoldedText } from './FoldedText';

const asText = (value) => (typeof value === 'string' ? value : JSON.stringify(value, null, 2));

/** The entries of an object that say something. */
export const pairsOf = (values) =>
  Object.entries(values ?? {}).filter(([, value]) => (value ?? '') !== '');

/** Names beside their values. A structure, or the value of a long name, gets the whole width. */
export function Pairs({ pairs }) {
  return (
    <Column gap={8}>
      {pairs.map(([name, value]) =>
        typeof value === 'object' ? (
          <Column key={name} gap={2}>
            <Text variant="meta" color="secondary">
              {name}
            </Text>
            <FoldedText variant="code" text={asText(value)} />
          </Column>
        ) : (
          <Row key={name} wrap gap={0} style={styles.pair}>
            <Text variant="meta" color="secondary" style={styles.name}>
              {name}
            </Text>
            <Column style={styles.value}>
              <FoldedText variant="code" text={asText(value)} />
            </Column>
          </Row>
        ),
      )}
    </Column>
  );
}

export function PairsCard({ title, values }) {
  const pairs = pairsOf(values);
  return (
    pairs.length > 0 && (
      <Card title={title}>
        <Pairs pairs={pairs} />
      </Card>
    )
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  name: { minWidth: '36%', maxWidth: '100%', paddingTop: 1, paddingRight: 8 },
  value: { flexGrow: 1, flexBasis: '63%', minWidth: 0 },
});
