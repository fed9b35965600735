import { formatNumber, parseAmount } from '@mohir-usta/common/amounts';
import { MAX_AMOUNT_UZS } from '@mohir-usta/common/limits';
import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CONTROL_CLASSES, Field, type FieldProps } from './Field';

interface IntegerFieldProps extends FieldProps {
  min?: number;
  max?: number;
  readOnly?: boolean;
}

/** Accepts `50 000`, `50,000` and `50.000`. The form's value is a number. */
export function IntegerField({
  min = 0,
  max = MAX_AMOUNT_UZS,
  readOnly,
  ...fieldProps
}: IntegerFieldProps): ReactNode {
  const { t } = useTranslation();
  const rangeText = t('general.validation.integer', {
    min: formatNumber(min),
    max: formatNumber(max),
  });
  const {
    field: { ref, value, onChange },
  } = useController({
    name: fieldProps.name,
    rules: {
      validate: (number: unknown) =>
        (typeof number === 'number' && number >= min && number <= max) || rangeText,
    },
  });
  const [text, setText] = useState(typeof value === 'number' ? formatNumber(value) : '');

  return (
    <Field {...fieldProps}>
      {(attributes) => (
        <input
          {...attributes}
          ref={ref}
          inputMode="numeric"
          autoComplete="off"
          readOnly={readOnly}
          value={text}
          className={clsx(CONTROL_CLASSES, 'h-11 read-only:bg-divider')}
          onBlur={() => typeof value === 'number' && setText(formatNumber(value))}
          onChange={(event) => {
            setText(event.target.value);
            onChange(parseAmount(event.target.value));
          }}
        />
      )}
    </Field>
  );
}
