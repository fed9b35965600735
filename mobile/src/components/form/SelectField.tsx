import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { layout, spacing } from '../../constants/layout';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { controlStyles } from './controlStyles';
import { Field, type FieldProps } from './Field';

interface SelectFieldProps extends FieldProps {
  valueText: string | undefined;
  placeholder: string;
  leading?: ReactNode;
  /** Shown under the value. */
  caption?: ReactNode;
  onPress(): void;
}

/** A field that opens a sheet of options. */
export function SelectField({
  valueText,
  placeholder,
  leading,
  caption,
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactNode {
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${valueText ?? placeholder}`}
        style={[
          controlStyles.control,
          styles.control,
          fieldProps.errorText !== undefined && controlStyles.invalid,
        ]}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
      >
        {leading}
        <View style={layout.fill}>
          <Text
            variant={valueText ? 'bodyStrong' : 'body'}
            color={valueText ? 'text' : 'textSecondary'}
          >
            {valueText ?? placeholder}
          </Text>
          {caption}
        </View>
        <Icon name="expand-more" size={24} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({ control: { paddingVertical: spacing.sm } });
