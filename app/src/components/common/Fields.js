import { useController } from 'react-hook-form';
import { StyleSheet, TextInput } from 'react-native';
import { RADIUS } from '../../theme/tokens';
import { TYPE } from '../../theme/type';
import { useTheme } from '../../theme/useTheme';
import { Column } from './Layout';
import { Text } from './Text';

/** The message of a failed save or check. Nothing without an `error`. */
export function ErrorText({ error }) {
  return error ? (
    <Text variant="chip" color="dangerText" role="alert">
      {error.message}
    </Text>
  ) : null;
}

/** An uppercase label over any control, with its error or else its hint beneath. */
export function Labelled({ label, hint, error, children }) {
  return (
    <Column gap={8}>
      <Text variant="label" color="secondary">
        {label}
      </Text>
      {children}
      <ErrorText error={error} />
      {Boolean(hint) && !error && (
        <Text variant="small" color="secondary">
          {hint}
        </Text>
      )}
    </Column>
  );
}

/** The look of a field, for text inputs and for controls that stand among them. */
export function useFieldStyle(error) {
  const { colors } = useTheme();
  const borderColor = error ? colors.dangerText : colors.outline;
  return [styles.field, { color: colors.text, backgroundColor: colors.card, borderColor }];
}

export function TextField({ label, hint, error, value, onChange, style, ...input }) {
  const { colors } = useTheme();
  return (
    <Labelled label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={value ?? ''}
        onChangeText={onChange}
        placeholderTextColor={colors.secondary}
        style={[useFieldStyle(error), input.multiline && styles.multiline, style]}
        {...input}
      />
    </Labelled>
  );
}

/** Binds a control that takes `value`, `onChange` and `error` to a field of `useRulesForm`. */
export function FormField({
  form,
  name,
  as: Control = TextField,
  isTyped = Control === TextField,
  ...props
}) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { value, onChange, ref } = field;
  // With its ref, a text field takes the focus, and so comes into view, when it is wrong.
  const focusable = isTyped && { ref };
  return (
    <Control value={value} onChange={onChange} error={fieldState.error} {...focusable} {...props} />
  );
}

const styles = StyleSheet.create({
  // At less than 16, Safari on an iPhone zooms the page in.
  field: {
    ...TYPE.body,
    fontSize: 16,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.field,
    borderWidth: 1,
  },
  // A phone's field grows with its text by itself, and a browser's by `fieldSizing`.
  multiline: { minHeight: 110, maxHeight: 260, textAlignVertical: 'top', fieldSizing: 'content' },
});
