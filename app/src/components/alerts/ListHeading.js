import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { plural } from '../../../../rules/text';
import { ALERT_SORT_LOOKS } from '../../config/alertLooks';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { optionsOf } from '../../utils/options';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { OptionSheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

function CatchUp({ unseen, onPress }) {
  const { colors } = useTheme();
  return (
    <Touchable onPress={onPress} style={styles.catchUp}>
      <Row gap={4} style={[styles.pill, { backgroundColor: colors.primary }]}>
        <Icon name={unseen > 0 ? 'arrow-up' : 'refresh'} size={14} color="onFill" />
        <Text variant="chip" color="onFill" numberOfLines={1} style={styles.shrink}>
          {unseen > 0 ? plural(unseen, 'new alert') : 'Show changes'}
        </Text>
      </Row>
    </Touchable>
  );
}

/** The count, or in its place the offer of what waits. Over the rows it could take a tap from one. */
export function ListHeading({ total, isAtLeast, steady, onCatchUp, children }) {
  return (
    <Row gap={0} style={styles.row}>
      <View style={styles.count}>
        <View aria-live="polite">
          {steady.isBehind && <CatchUp unseen={steady.unseen} onPress={onCatchUp} />}
        </View>
        {!steady.isBehind && total > 0 && (
          <Text variant="label" color="secondary">
            {`${isAtLeast ? 'At least ' : ''}${plural(total, 'alert')}`}
          </Text>
        )}
      </View>
      {steady.rows?.length > 0 && children}
    </Row>
  );
}

const Link = (props) => <Button small kind="plain" style={styles.link} {...props} />;

export function ListLinks({ sort, onSort, onSelect }) {
  const [isSorting, setSorting] = useState(false);
  const { label } = ALERT_SORT_LOOKS[sort];
  return (
    <>
      <Link
        label={label}
        aria-label={`Sort: ${label}`}
        icon="swap-vertical"
        onPress={() => setSorting(true)}
      />
      {onSelect && <Link label="Select" onPress={onSelect} />}
      {isSorting && (
        <OptionSheet
          title="Sort by"
          options={optionsOf(ALERT_SORT_LOOKS)}
          value={sort}
          onChoose={onSort}
          onClose={() => setSorting(false)}
        />
      )}
    </>
  );
}

export function SelectionLinks({ count, steady, selection }) {
  const present = steady.rows.filter(({ hasLeft }) => !hasLeft);
  const total = steady.hasMore ? steady.total : present.length;
  const lacksSome = count < total || present.some(({ alert }) => !selection.has(alert));
  return (
    <>
      {lacksSome ? (
        <Link
          label={`Select all ${total.toLocaleString('en')}`}
          onPress={() => selection.selectAll(steady)}
        />
      ) : (
        <Link label="Select none" onPress={selection.selectNone} />
      )}
      <Link label="Cancel" onPress={selection.end} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, paddingLeft: SPACE.gutter, paddingRight: 4 },
  count: { flex: 1 },
  link: { marginLeft: -8 },
  catchUp: { minHeight: TOUCH_TARGET, justifyContent: 'center', alignItems: 'flex-start' },
  pill: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: 6, borderRadius: RADIUS.round },
  shrink: { flexShrink: 1 },
});
