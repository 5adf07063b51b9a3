import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTagSummary } from '../../hooks/data/alertDetails';
import { RADIUS } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';

const SHOWN_AT_FIRST = 4;

function TagShare({ tag: { key, values, distinct }, sampled }) {
  const { colors } = useTheme();
  const percent = ({ count }) => `${Math.floor((count / sampled) * 100)}%`;
  const [top, ...others] = values;
  const rest = others.map((other) => `${other.value} ${percent(other)}`);
  if (distinct > values.length) rest.push(`${distinct - values.length} more`);
  return (
    <Column gap={5} role="listitem">
      <Row>
        <Text variant="meta" color="secondary" numberOfLines={1} style={styles.key}>
          {key}
        </Text>
        <Text variant="chip" numberOfLines={1} style={styles.value}>
          {top.value}
        </Text>
        <Text variant="chip">{percent(top)}</Text>
      </Row>
      <Row gap={2} style={[styles.track, { backgroundColor: colors.inset }]}>
        {values.map((share) => (
          <View
            key={share.value}
            style={[
              styles.share,
              {
                width: percent(share),
                backgroundColor: share === top ? colors.text : colors.outline,
              },
            ]}
          />
        ))}
      </Row>
      {rest.length > 0 && (
        <Text variant="meta" color="secondary" numberOfLines={2}>
          {rest.join(' · ')}
        </Text>
      )}
    </Column>
  );
}

/** Which values dominate the recent events. With one event there is nothing to compare. */
export function TagShares({ alert }) {
  const [showsAll, setShowsAll] = useState(false);
  const { sampled, tags = [] } = useTagSummary(alert.id).data ?? {};
  if (tags.length === 0 || sampled < 2) return null;
  const shown = showsAll ? tags : tags.slice(0, SHOWN_AT_FIRST);
  return (
    <Card title={`In common, last ${sampled} events`}>
      <Column gap={14} role="list">
        {shown.map((tag) => (
          <TagShare key={tag.key} tag={tag} sampled={sampled} />
        ))}
      </Column>
      {shown.length < tags.length && (
        <Button
          small
          kind="secondary"
          label={`Show all ${tags.length} tags`}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  key: { maxWidth: '40%' },
  value: { flex: 1 },
  track: { borderRadius: RADIUS.round, overflow: 'hidden' },
  share: { height: 6 },
});
