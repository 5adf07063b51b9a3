import Ionicons from '@expo/vector-icons/Ionicons';
import { parseISO } from 'date-fns/parseISO';
import { StyleSheet, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import Calendar from 'react-native-paper-dates/lib/module/Date/Calendar';
import english from 'react-native-paper-dates/lib/module/translations/enGB';
import { registerTranslation } from 'react-native-paper-dates/lib/module/translations/utils';
import { usePaperTheme } from '../../theme/paperTheme';
import { localDay } from '../../utils/localDay';
import { Sheet } from './Sheet';

const LOCALE = 'en-GB';
registerTranslation(LOCALE, english);

const IONICON_FOR_PAPER = {
  'chevron-left': 'chevron-back',
  'chevron-right': 'chevron-forward',
  'menu-down': 'chevron-down',
  'menu-up': 'chevron-up',
};

const paperSettings = {
  icon: ({ name, size, color }) => (
    <Ionicons name={IONICON_FOR_PAPER[name] ?? name} size={size} color={color} aria-hidden />
  ),
};

const dateOf = (day) => (day ? parseISO(day) : undefined);

export function CalendarSheet({ title, value, min, max, onChoose, onClose }) {
  const theme = usePaperTheme();
  function choose({ date }) {
    onClose();
    onChoose(localDay(date));
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.month}>
        <PaperProvider theme={theme} settings={paperSettings}>
          <Calendar
            mode="single"
            locale={LOCALE}
            startWeekOnMonday
            date={dateOf(value)}
            validRange={{ startDate: dateOf(min), endDate: dateOf(max) }}
            onChange={choose}
          />
        </PaperProvider>
      </View>
    </Sheet>
  );
}

// Tall enough for a month of six weeks.
const styles = StyleSheet.create({ month: { height: 410 } });
