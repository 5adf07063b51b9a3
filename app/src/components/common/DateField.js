import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { showToast } from '../../services/ui/toast';
import { formatDay } from '../../utils/format';
import { Labelled, useFieldStyle } from './Fields';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Picks a plain date. `value`, `min` and `max` are YYYY-MM-DD; unless `required`, null clears it. */
export function DateField({ label, hint, error, value, onChange, required = false, min, max }) {
  const [calendar, setCalendar] = useState(null);
  const shown = value ? formatDay(value) : 'No date';
  // The calendar is large, so a browser fetches it on first use.
  const open = () =>
    import('./CalendarSheet').then(setCalendar, () =>
      showToast('The calendar did not load. Check your connection'),
    );
  return (
    <Labelled label={label} hint={hint} error={error}>
      <Row gap={0} style={[useFieldStyle(error), styles.frame]}>
        <Touchable aria-label={`${label}: ${shown}`} onPress={open} style={styles.opener}>
          <Icon name="calendar-outline" size={18} />
          <Text color={value ? 'text' : 'secondary'}>{shown}</Text>
        </Touchable>
        {Boolean(value) && !required && (
          <IconButton
            icon="close-circle"
            color="secondary"
            label={`Clear ${label.toLowerCase()}`}
            onPress={() => onChange(null)}
          />
        )}
      </Row>
      {calendar && (
        <calendar.CalendarSheet
          title={label}
          value={value}
          min={min}
          max={max}
          onChoose={onChange}
          onClose={() => setCalendar(null)}
        />
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: 0, paddingVertical: 0 },
  opener: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: 10,
    paddingHorizontal: 14,
  },
});
