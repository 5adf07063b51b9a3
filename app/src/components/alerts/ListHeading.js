import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { plural } from '../../../../rules/text';
import { ALERT_SORT_LOOKS } from '../../config/alertLooks';
import { SPACE, TOUCH_TARGET } from '../../theme/tokens';
import { optionsOf } from '../../utils/options';
import { Button } from '../common/Button';
import { Row } from '../common/Layout';
import { OptionSheet } from '../common/Sheet';
import { Text } from '../common/Text';

const Heading = ({ count, children }) => (
  <Row gap={0} style={styles.row}>
    <Text variant="label" color="secondary" style={styles.count}>
      {count}
    </Text>
    {children}
  </Row>
);

const Link = (props) => <Button small kind="plain" {...props} />;

export function ListHeading({ total, sort, onSort, onSelect }) {
  const [isSorting, setSorting] = useState(false);
  const { label } = ALERT_SORT_LOOKS[sort];
  if (!total) return <Heading />;
  return (
    <Heading count={plural(total, 'alert')}>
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
    </Heading>
  );
}

export function SelectionHeading({ count, total, selection }) {
  return (
    <Heading count={`${count.toLocaleString('en')} selected`}>
      {count < total ? (
        <Link label={`Select all ${total.toLocaleString('en')}`} onPress={selection.selectAll} />
      ) : (
        <Link label="Select none" onPress={selection.selectNone} />
      )}
      <Link label="Cancel" onPress={selection.end} />
    </Heading>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, paddingLeft: SPACE.gutter, paddingRight: 4 },
  count: { flex: 1 },
});
