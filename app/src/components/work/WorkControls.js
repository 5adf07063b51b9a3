import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ITEM_STATUSES, OPEN_ITEM_STATUSES } from '../../../../rules/items';
import { plural } from '../../../../rules/text';
import { ITEM_SORT_LOOKS, ITEM_STATUS_LOOKS } from '../../config/workLooks';
import { SPACE } from '../../theme/tokens';
import { optionsOf } from '../../utils/options';
import { Button } from '../common/Button';
import { Pills, Segmented } from '../common/Chips';
import { Column, Row } from '../common/Layout';
import { SearchField } from '../common/SearchField';
import { OptionSheet } from '../common/Sheet';
import { Text } from '../common/Text';

const TYPES = [
  { value: 'bug', label: 'Bugs' },
  { value: 'task', label: 'Tasks' },
];

// A pill's value is its statuses, in their own order, with commas between them.
const STATUS_PILLS = [
  { value: OPEN_ITEM_STATUSES.join(), label: 'Open' },
  { value: '', label: 'All' },
  ...optionsOf(ITEM_STATUS_LOOKS),
];

const pillOf = (statuses = []) => ITEM_STATUSES.filter((held) => statuses.includes(held)).join();

export const isStatusOnAPill = (statuses) =>
  STATUS_PILLS.some(({ value }) => value === pillOf(statuses));

/** What stands above the list: type, search and status. `onChange` gets the changed filters. */
export function WorkControls({ filters, onChange }) {
  return (
    <>
      <Column gap={8} style={styles.top}>
        <Segmented
          label="Type"
          options={TYPES}
          value={filters.type}
          onChange={(type) => onChange({ type })}
        />
        <SearchField
          label="Search titles and descriptions"
          value={filters.q}
          onChange={(q) => onChange({ q })}
        />
      </Column>
      <Pills
        label="Status"
        options={STATUS_PILLS}
        value={pillOf(filters.status)}
        onChange={(pill) => onChange({ status: pill.split(',').filter(Boolean) })}
      />
    </>
  );
}

export function CountAndSort({ items, filters: { type, sort }, onChange }) {
  const [isSorting, setSorting] = useState(false);
  const total = items.hasMore || items.isPartial ? items.firstPage?.total : items.data?.length;
  const count = total ?? items.data?.length;
  const unsure = items.hasMore ? 'Over ' : 'At least ';
  return (
    <Row spread>
      <Text variant="label" color="secondary">
        {count > 0 && `${total ? '' : unsure}${plural(count, type)}`}
      </Text>
      <Button
        kind="plain"
        small
        icon="swap-vertical"
        label={ITEM_SORT_LOOKS[sort].label}
        aria-label={`Sort: ${ITEM_SORT_LOOKS[sort].label}`}
        onPress={() => setSorting(true)}
        style={styles.sort}
      />
      {isSorting && (
        <OptionSheet
          title="Sort by"
          options={optionsOf(ITEM_SORT_LOOKS)}
          value={sort}
          onChoose={(chosen) => onChange({ sort: chosen })}
          onClose={() => setSorting(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: SPACE.gutter, paddingTop: 12, paddingBottom: 4 },
  sort: { marginRight: -12 },
});
