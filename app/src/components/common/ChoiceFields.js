import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/useTheme';
import { Button } from './Button';
import { ChipGroup, Segmented } from './Chips';
import { Labelled, useFieldStyle } from './Fields';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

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

function OptionPicker({ label, options, value, onChange, ...picker }) {
  return (
    <Picker
      aria-label={label}
      selectedValue={value ?? ''}
      onValueChange={(_text, index) => onChange(options[index].value)}
      {...picker}
    >
      {options.map((option) => (
        <Picker.Item key={String(option.value)} label={option.label} value={option.value ?? ''} />
      ))}
    </Picker>
  );
}

/** On iOS the picker is a wheel, which in a form would catch the finger that scrolls past it. */
function WheelInSheet({ fieldStyle, ...picker }) {
  const { colors } = useTheme();
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  const shown = picker.options.find(({ value }) => value === (picker.value ?? null))?.label;
  return (
    <>
      <Touchable
        aria-label={picker.label}
        aria-valuetext={shown}
        onPress={() => setOpen(true)}
        style={[fieldStyle, styles.opener]}
      >
        <Text numberOfLines={1} style={styles.shown}>
          {shown}
        </Text>
        <Icon name="chevron-expand" size={16} />
      </Touchable>
      {isOpen && (
        <Sheet
          title={picker.label}
          onClose={close}
          footer={<Button label="Done" onPress={close} />}
        >
          <OptionPicker {...picker} itemStyle={{ color: colors.text }} />
        </Sheet>
      )}
    </>
  );
}

function Dropdown({ fieldStyle, ...picker }) {
  const { colors } = useTheme();
  return (
    <View style={[fieldStyle, styles.frame]}>
      <OptionPicker
        {...picker}
        dropdownIconColor={colors.secondary}
        style={{ color: colors.text }}
      />
    </View>
  );
}

/** The browser's own arrow ignores padding, so ours is laid over a bare select. */
function WebSelect({ fieldStyle, ...picker }) {
  return (
    <View style={styles.centred}>
      <OptionPicker {...picker} style={[fieldStyle, styles.select]} />
      <View style={styles.arrow}>
        <Icon name="chevron-down" size={16} />
      </View>
    </View>
  );
}

const PlatformSelect = Platform.select({ ios: WheelInSheet, android: Dropdown, web: WebSelect });

/** The platform's own picker. An option's value may be null. */
export function SelectField({ hint, error, ...picker }) {
  return (
    <Labelled label={picker.label} hint={hint} error={error}>
      <PlatformSelect {...picker} fieldStyle={useFieldStyle(error)} />
    </Labelled>
  );
}

const styles = StyleSheet.create({
  opener: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  shown: { flex: 1 },
  frame: { paddingHorizontal: 0, paddingVertical: 0, overflow: 'hidden' },
  centred: { justifyContent: 'center' },
  select: { appearance: 'none', paddingRight: 34, textOverflow: 'ellipsis' },
  arrow: { position: 'absolute', right: 12, pointerEvents: 'none' },
});
