import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { canApply, isOffered } from '../../../../rules/alerts';
import { plural } from '../../../../rules/text';
import { ALERT_ACTION_LOOKS } from '../../config/alertLooks';
import { triageMatching, triageSeveral } from '../../hooks/data/alerts';
import { lightHaptic } from '../../services/platform/haptics';
import { confirm } from '../../services/ui/confirm';
import { SPACE } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Button } from '../common/Button';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { MuteSheet } from './MuteSheet';

/**
 * Acts on the `chosen` rows. When the selection reaches beyond the loaded pages, `beyond` is
 * `{filter, except, asOf}`, and a question takes the place of Undo.
 */
export function BulkBar({ count, chosen, beyond, onDone }) {
  const { colors } = useTheme();
  const [isMuting, setMuting] = useState(false);
  const applies = (action) =>
    beyond
      ? count > 0 && beyond.filter.status.some((status) => canApply(action, status))
      : chosen.some((alert) => isOffered(action, alert));

  async function perform(action, hours) {
    if (beyond) {
      const { label } = ALERT_ACTION_LOOKS[action];
      const agreed = await confirm({
        title: `${label} ${plural(count, 'alert')}?`,
        message: 'Any that has opened or got worse since you looked is left as it is.',
        action: `${label} all`,
      });
      if (!agreed) return;
      await triageMatching({ ...beyond, loaded: chosen }, action, hours);
    } else {
      await triageSeveral(chosen, action, hours);
    }
    lightHaptic();
    onDone();
  }

  const button = (action, props) => (
    <Button
      small
      kind="secondary"
      label={ALERT_ACTION_LOOKS[action].label}
      disabled={!applies(action)}
      onPress={() => perform(action)}
      style={styles.button}
      {...props}
    />
  );
  return (
    <Column
      gap={8}
      style={[styles.bar, { backgroundColor: colors.card, borderColor: colors.border }]}
    >
      <Text
        variant="label"
        color="secondary"
        aria-live="polite"
      >{`${count.toLocaleString('en')} selected`}</Text>
      <Row wrap>
        {applies('unmute') && !applies('mute')
          ? button('unmute')
          : button('mute', { onPress: () => setMuting(true) })}
        {button('acknowledge')}
        {button('resolve', { kind: 'primary' })}
      </Row>
      {isMuting && (
        <MuteSheet onChoose={(hours) => perform('mute', hours)} onClose={() => setMuting(false)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACE.gutter, paddingVertical: 10, borderTopWidth: 1 },
  button: { flexGrow: 1 },
});
