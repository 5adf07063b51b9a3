import { StyleSheet } from 'react-native';
import { plural } from '../../../../rules/text';
import { SEVERITY_LOOKS } from '../../config/alertLooks';
import { RADIUS } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';

export function OpenBugs({ bySeverity }) {
  const { tones } = useTheme();
  return (
    <Card title="Open bugs by severity">
      <Row wrap gap={6}>
        {Object.entries(SEVERITY_LOOKS).map(([severity, look]) => {
          const count = bySeverity[severity] ?? 0;
          const tone = count > 0 ? look.tone : 'grey';
          return (
            <Column
              key={severity}
              accessible
              testID={`open-${severity}`}
              style={[styles.tile, { backgroundColor: tones[tone].fill }]}
            >
              <Text variant="kpi" tone={tone}>
                {count}
              </Text>
              <Text variant="tag" tone={tone}>
                {look.label}
              </Text>
            </Column>
          );
        })}
      </Row>
      {bySeverity.none > 0 && (
        <Text variant="small" color="secondary">
          {plural(bySeverity.none, 'open bug has', 'open bugs have')} no severity.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: 56,
    alignItems: 'center',
    paddingVertical: 10,
    borderRadius: RADIUS.field,
  },
});
