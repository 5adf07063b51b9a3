import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsWide } from '../../hooks/ui/useIsWide';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

// How far from the left edge the chosen pill may be before the row scrolls to it.
const PILL_LEAD = 160;
const FEW_PILLS = 8;

// All of these take `options` as `[{value, label, tone}]`, and a `label` for screen readers.

/** Wrapping chips with a tick on the chosen. With `multiple`, `value` is a list. */
export function ChipGroup({ label, options, value, onChange, multiple = false }) {
  const { colors, tones } = useTheme();
  const toggled = (chosen) =>
    value.includes(chosen) ? value.filter((kept) => kept !== chosen) : [...value, chosen];
  return (
    <Row wrap role={multiple ? 'group' : 'radiogroup'} aria-label={label}>
      {options.map(({ tone = 'blue', ...option }) => {
        const chosen = multiple ? value.includes(option.value) : value === option.value;
        const look = chosen
          ? { backgroundColor: tones[tone].fill, borderColor: tones[tone].accent }
          : { backgroundColor: colors.card, borderColor: colors.border };
        return (
          <Touchable
            key={String(option.value)}
            role={multiple ? 'checkbox' : 'radio'}
            aria-checked={chosen}
            onPress={() => onChange(multiple ? toggled(option.value) : option.value)}
            style={[styles.chip, look]}
          >
            {chosen && <Icon name="checkmark" size={15} tone={tone} />}
            <Text
              variant="chip"
              tone={chosen ? tone : undefined}
              numberOfLines={1}
              style={styles.shrink}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

function Choices({ options, value, onChange, onPlaced, touchStyle, faceStyle }) {
  const { colors } = useTheme();
  return options.map((option) => {
    const chosen = option.value === value;
    return (
      <Touchable
        key={String(option.value)}
        role="radio"
        aria-checked={chosen}
        onPress={() => onChange(option.value)}
        onLayout={onPlaced && (({ nativeEvent }) => onPlaced(option.value, nativeEvent.layout.x))}
        style={[styles.choice, touchStyle]}
      >
        <View style={[faceStyle, chosen && { backgroundColor: colors.primary }]}>
          <Text variant="chip" color={chosen ? 'onFill' : 'secondary'} numberOfLines={1}>
            {option.label}
          </Text>
        </View>
      </Touchable>
    );
  });
}

function ScrollingPills({ label, ...choices }) {
  const scroller = useRef(null);
  const [offsets, setOffsets] = useState({});
  const chosenOffset = offsets[choices.value] ?? 0;
  // A choice kept from an earlier visit may lie beyond the screen's edge.
  useEffect(() => {
    scroller.current.scrollTo({ x: Math.max(0, chosenOffset - PILL_LEAD) });
  }, [chosenOffset]);
  const place = (value, x) => setOffsets((known) => ({ ...known, [value]: x }));
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.pills}
    >
      <Row gap={2} role="radiogroup" aria-label={label} style={styles.pillRow}>
        <Choices {...choices} onPlaced={place} faceStyle={styles.pill} />
      </Row>
    </ScrollView>
  );
}

/** One choice in a row from edge to edge above a list. At a desk a few wrap, as a mouse cannot swipe. */
export function Pills({ label, ...choices }) {
  if (!useIsWide() || choices.options.length > FEW_PILLS)
    return <ScrollingPills label={label} {...choices} />;
  return (
    <Row wrap gap={0} role="radiogroup" aria-label={label} style={styles.pillRow}>
      <Choices {...choices} faceStyle={[styles.pill, styles.tightPill]} />
    </Row>
  );
}

/** The filters in use above a list, each of which a tap removes. */
export function RemovableChips({ options, onRemove }) {
  const { tones } = useTheme();
  if (options.length === 0) return null;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.pills}>
      <Row gap={6} style={styles.pillRow}>
        {options.map(({ value, label }) => (
          <Touchable
            key={value}
            aria-label={`Remove filter ${label}`}
            onPress={() => onRemove(value)}
            style={styles.choice}
          >
            <Row gap={4} style={[styles.pill, { backgroundColor: tones.blue.fill }]}>
              <Text variant="chip" tone="blue" numberOfLines={1} style={styles.shrink}>
                {label}
              </Text>
              <Icon name="close" size={15} tone="blue" />
            </Row>
          </Touchable>
        ))}
      </Row>
    </ScrollView>
  );
}

/** One of a few choices, sharing the width. */
export function Segmented({ label, ...choices }) {
  const { colors } = useTheme();
  return (
    <Row
      gap={0}
      role="radiogroup"
      aria-label={label}
      style={[styles.segmented, { backgroundColor: colors.inset }]}
    >
      <Choices {...choices} touchStyle={styles.segmentTouch} faceStyle={styles.segment} />
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderRadius: RADIUS.row,
    borderWidth: 1,
  },
  shrink: { flexShrink: 1 },
  choice: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  pills: { flexGrow: 0, flexShrink: 0 },
  pillRow: { paddingHorizontal: SPACE.gutter },
  pill: { paddingHorizontal: 14, paddingVertical: 7, borderRadius: RADIUS.round, maxWidth: 220 },
  tightPill: { paddingHorizontal: 8, minWidth: TOUCH_TARGET, alignItems: 'center' },
  segmented: { borderRadius: RADIUS.row, paddingHorizontal: 4 },
  segmentTouch: { flexGrow: 1, flexShrink: 1 },
  segment: { padding: 9, borderRadius: RADIUS.field, alignItems: 'center' },
});
