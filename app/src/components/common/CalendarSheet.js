import { parseISO } from 'date-fns/parseISO';
import { StyleSheet, View } from 'react-native';
import Calendar from 'react-native-paper-dates/lib/module/Date/Calendar';
import english from 'react-native-paper-dates/lib/module/translations/enGB';
import { registerTranslation } from 'react-native-paper-dates/lib/module/translations/utils';
import { localDay } from '../../utils/localDay';
import { Sheet } from './Sheet';

const LOCALE = 'en-GB';
registerTranslation(LOCALE, english);

const dateOf = (day) => (day ? parseISO(day) : undefined);

export function CalendarSheet({ title, value, min, max, onChoose, onClose }) {
  function choose({ date }) {
    onClose();
    onChoose(localDay(date));
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.month}>
        <Calendar
          mode="single"
          locale={LOCALE}
          startWeekOnMonday
          date={dateOf(value)}
          validRange={{ startDate: dateOf(min), endDate: dateOf(max) }}
          onChange={choose}
        />
      </View>
    </Sheet>
  );
}

// Tall enough for a month of six weeks.
const styles = StyleSheet.create({ month: { height: 410 } });
