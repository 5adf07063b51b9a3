import { StyleSheet, View } from 'react-native';
import { DateField } from '../common/DateField';
import { FormField } from '../common/Fields';
import { Column, Row } from '../common/Layout';

/** Two fields of a form side by side, each given as `{name, label}`. */
export function DayAndTime({ form, day, time }) {
  return (
    <Row gap={12} style={styles.row}>
      <Column grow>
        <FormField form={form} as={DateField} required {...day} />
      </Column>
      <View style={styles.time}>
        <FormField form={form} keyboardType="numbers-and-punctuation" selectTextOnFocus {...time} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' }, time: { width: 112 } });
