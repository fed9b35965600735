import { colors } from '@mohir-usta/common/colors';
import { useState, type ReactNode } from 'react';
import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { CONTROL_HEIGHT, spacing } from '../../constants/layout';
import { fontFamilies, MAX_FONT_SCALE } from '../../constants/typography';
import { controlStyles } from './controlStyles';
import { Field, type FieldProps } from './Field';

/** Connects a control to a string value of a react-hook-form form. */
export type FormBinding<Values extends FieldValues> = Pick<
  UseControllerProps<Values, FieldPathByValue<Values, string>>,
  'control' | 'name' | 'rules'
>;

interface TextFieldProps extends FieldProps, TextInputProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Rewrites the text on each change, such as to group digits. */
  formatText?(text: string): string;
}

export function TextField<Values extends FieldValues>(
  props: TextFieldProps & FormBinding<Values>,
): ReactNode {
  const {
    control,
    name,
    rules,
    label,
    labelDetail,
    hint,
    errorText,
    leading,
    trailing,
    formatText,
    onChangeText,
    style,
    ...inputProps
  } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });
  const [isFocused, setIsFocused] = useState(false);
  const shownErrorText = fieldState.error?.message ?? errorText;

  return (
    <Field label={label} labelDetail={labelDetail} hint={hint} errorText={shownErrorText}>
      <View
        style={[
          controlStyles.control,
          isFocused && controlStyles.focused,
          shownErrorText !== undefined && controlStyles.invalid,
        ]}
      >
        {leading}
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          onChangeText={(text) => {
            const formattedText = formatText?.(text) ?? text;
            onChange(formattedText);
            onChangeText?.(formattedText);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    padding: 0,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    color: colors.text,
    // The surrounding control draws the focus outline.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multilineInput: { minHeight: 104, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
