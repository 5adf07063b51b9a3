import {
  KeyboardAvoidingView,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { guarded } from '../../services/ui/lastTap';
import { COLUMN, RADIUS, SPACE } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { ButtonArea } from './ButtonArea';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Layer } from './Layer';
import { Row } from './Layout';
import { GroupRow, RowGroup } from './RowGroup';
import { Text } from './Text';

/** A bottom sheet that is open for as long as it is rendered. `footer` stays pinned. */
export function Sheet({ title, action, footer, onClose, children }) {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Layer
      transparent
      // iOS refuses to present the next sheet or dialog while this one is fading out.
      animationType={useReducedMotion() || Platform.OS === 'ios' ? 'none' : 'fade'}
      onRequestClose={onClose}
      aria-label={title}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { backgroundColor: colors.scrim }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={guarded(onClose)}
          style={{ flex: 1, minHeight: top + 40 }}
        />
        <View style={[styles.sheet, { backgroundColor: colors.card, paddingBottom: bottom }]}>
          <Row style={[styles.header, { borderColor: colors.border }]}>
            <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
              {title}
            </Text>
            {action}
            <IconButton icon="close" label="Close" color="secondary" onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled">
            <ButtonArea style={styles.content}>{children}</ButtonArea>
          </ScrollView>
          {footer && <View style={[styles.footer, { borderColor: colors.border }]}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Layer>
  );
}

/** Rows of `[{value, label, icon, tone, detail, danger}]` that close their sheet on a choice. */
export function OptionRows({ options, value, onChoose, onClose }) {
  function choose(chosen) {
    onClose();
    onChoose(chosen);
  }
  return (
    <RowGroup>
      {options.map(({ value: optionValue, ...row }) => (
        <GroupRow
          key={String(optionValue)}
          {...row}
          trailing={optionValue === value && <Icon name="checkmark" color="link" />}
          aria-current={optionValue === value}
          onPress={() => choose(optionValue)}
        />
      ))}
    </RowGroup>
  );
}

export function OptionSheet({ title, ...rows }) {
  return (
    <Sheet title={title} onClose={rows.onClose}>
      <OptionRows {...rows} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  sheet: {
    ...COLUMN,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  header: { paddingLeft: 20, paddingRight: 8, paddingVertical: 8, borderBottomWidth: 1 },
  title: { flex: 1 },
  content: { padding: SPACE.gutter, gap: 20 },
  footer: { padding: SPACE.gutter, gap: 10, borderTopWidth: 1 },
});
