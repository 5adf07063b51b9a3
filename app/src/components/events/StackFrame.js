import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { TOUCH_TARGET } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { locationOf, shortLocationOf, sourceLinesOf } from '../../utils/stacks';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const CONTEXT_LINES = 3;

function Source({ frame }) {
  const { colors, tones } = useTheme();
  const lines = sourceLinesOf(frame, CONTEXT_LINES);
  const digits = String(lines.at(-1).number ?? '').length;
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      style={{ backgroundColor: colors.inset }}
      contentContainerStyle={styles.source}
    >
      {lines.map(({ number, text, isCulprit }, index) => (
        <Row
          key={index}
          gap={10}
          style={[styles.line, isCulprit && { backgroundColor: tones.rose.fill }]}
        >
          <Text variant="code" color="secondary" tone={isCulprit ? 'rose' : undefined}>
            {`${isCulprit ? '›' : ' '} ${String(number ?? '').padStart(digits)}`}
          </Text>
          <Text variant="code" selectable tone={isCulprit ? 'rose' : undefined}>
            {text}
          </Text>
        </Row>
      ))}
    </ScrollView>
  );
}

/** A function over its file. A tap shows the whole path, and the source if that was sent. */
export function StackFrame({ frame, startsOpen }) {
  const { colors } = useTheme();
  const [isOpen, setOpen] = useState(startsOpen);
  // A frame that opened by itself keeps its short path, so that the code is in view.
  const location = isOpen && !startsOpen ? locationOf(frame) : shortLocationOf(frame);
  return (
    <View style={[styles.frame, { borderColor: colors.border }]}>
      <Touchable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={styles.heading}>
        <Column grow>
          <Text
            variant={frame.inApp ? 'strong' : 'small'}
            color={frame.inApp ? 'text' : 'secondary'}
            numberOfLines={isOpen ? undefined : 1}
          >
            {frame.function ?? '(anonymous)'}
          </Text>
          {location !== '' && (
            <Text variant="code" color="secondary">
              {location}
            </Text>
          )}
        </Column>
        {Boolean(frame.code) && <Icon name={isOpen ? 'chevron-up' : 'code-slash'} size={16} />}
      </Touchable>
      {isOpen && Boolean(frame.code) && <Source frame={frame} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderTopWidth: 1 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 20,
    paddingVertical: 8,
  },
  source: { flexDirection: 'column', flexGrow: 1, paddingVertical: 8 },
  line: { paddingLeft: 8, paddingRight: 16 },
});
