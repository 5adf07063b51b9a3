import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { lightHaptic } from '../../services/platform/haptics';
import { SPACE } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Button } from '../common/Button';
import { Column, Row } from '../common/Layout';
import { OptionSheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { useSelectionActions } from './selectionActions';

/** Acts on a `selection`, from `describeSelection`. */
export function BulkBar({ selection, onDone }) {
  const { colors } = useTheme();
  const actions = useSelectionActions();
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  const applies = (name) => actions[name].applies(selection);
  const usualOr = (usual, other) => (applies(other) && !applies(usual) ? other : usual);
  const onBar = [usualOr('mute', 'unmute'), 'acknowledge', usualOr('resolve', 'reopen')];
  const more = Object.entries(actions)
    .filter(([name]) => !onBar.includes(name) && applies(name))
    .map(([value, { label, icon, danger }]) => ({ value, label, icon, danger }));
  const ChoiceSheet = actions[sheet]?.Sheet;

  async function run(name, choice) {
    if (!(await actions[name].run(selection, choice))) return;
    lightHaptic();
    onDone();
  }
  const begin = (name) => (actions[name].Sheet ? setSheet(name) : run(name));
  const title = `${selection.count.toLocaleString('en')} selected`;

  return (
    <Column
      gap={0}
      style={[styles.bar, { backgroundColor: colors.card, borderColor: colors.border }]}
    >
      <Row spread>
        <Text variant="label" color="secondary" aria-live="polite">
          {title}
        </Text>
        <Button
          small
          kind="plain"
          label="More"
          icon="ellipsis-horizontal"
          disabled={more.length === 0}
          onPress={() => setSheet('more')}
          style={styles.more}
        />
      </Row>
      <Row wrap>
        {onBar.map((name) => (
          <Button
            key={name}
            small
            kind={name === onBar.at(-1) ? 'primary' : 'secondary'}
            label={actions[name].label}
            disabled={!applies(name)}
            onPress={() => begin(name)}
            style={styles.button}
          />
        ))}
      </Row>
      {sheet === 'more' && (
        <OptionSheet title={title} options={more} onChoose={begin} onClose={close} />
      )}
      {ChoiceSheet && (
        <ChoiceSheet
          selection={selection}
          onChoose={(choice) => run(sheet, choice)}
          onClose={close}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACE.gutter, paddingBottom: 10, borderTopWidth: 1 },
  more: { marginRight: -12 },
  button: { flexGrow: 1 },
});
