import { Picker } from '@react-native-picker/picker';
import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/useTheme';
import { ChipGroup, Segmented } from './Chips';
import { Labelled, useFieldStyle } from './Fields';

export function ChipField({ hint, error, ...chips }) {
  return (
    <Labelled label={chips.label} hint={hint} error={error}>
      <ChipGroup {...chips} />
    </Labelled>
  );
}

export function SegmentedField({ hint, error, ...segments }) {
  return (
    <Labelled label={segments.label} hint={hint} error={error}>
      <Segmented {...segments} />
    </Labelled>
  );
}

/** The platform's own picker. An option's value may be null. */
export function SelectField({ label, hint, error, options, value, onChange }) {
  const { colors } = useTheme();
  const fieldStyle = useFieldStyle(error);
  const picker = (
    <Picker
      aria-label={label}
      selectedValue={value ?? ''}
      onValueChange={(_text, index) => onChange(options[index].value)}
      dropdownIconColor={colors.secondary}
      style={Platform.OS === 'web' ? fieldStyle : { color: colors.text }}
      itemStyle={[styles.wheel, { color: colors.text }]}
    >
      {options.map((option) => (
        <Picker.Item key={String(option.value)} label={option.label} value={option.value ?? ''} />
      ))}
    </Picker>
  );
  return (
    <Labelled label={label} hint={hint} error={error}>
      {Platform.OS === 'web' ? picker : <View style={[fieldStyle, styles.frame]}>{picker}</View>}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: 0, paddingVertical: 0, overflow: 'hidden' },
  wheel: { height: 110, fontSize: 16 },
});
