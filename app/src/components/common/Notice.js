import { StyleSheet } from 'react-native';
import { RADIUS } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** A tinted sentence that matters, with an optional `action`, `{label, onPress}`. */
export function Notice({ tone = 'amber', icon = 'information-circle', action, children }) {
  const { tones } = useTheme();
  return (
    <Row gap={10} style={[styles.notice, { backgroundColor: tones[tone].fill }]}>
      <Icon name={icon} tone={tone} />
      <Column grow gap={10}>
        <Text variant="small" tone={tone}>
          {children}
        </Text>
        {action && <Button kind="secondary" small {...action} style={styles.action} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'flex-start', padding: 14, borderRadius: RADIUS.row },
  action: { alignSelf: 'flex-start', maxWidth: '100%' },
});
