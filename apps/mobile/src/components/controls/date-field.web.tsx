import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { MIN_TOUCH, RADIUS, SPACE } from '@/design/metrics';
import { TYPE } from '@/design/typography';
import { usePalette } from '@/design/use-palette';

import type { DateFieldProps } from './date-field-props';
import { Field } from './field';

export function DateField({ label, mode, value, onChange, error }: DateFieldProps): ReactElement {
  const palette = usePalette();
  const scheme = useColorScheme();
  return (
    <Field label={label} error={error}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={!!error}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={{
          boxSizing: 'border-box',
          width: '100%',
          minHeight: MIN_TOUCH,
          paddingInline: SPACE.md,
          border: `1px solid ${palette[error ? 'error' : 'inputBorder']}`,
          borderRadius: RADIUS.control,
          backgroundColor: palette.card,
          color: palette.text,
          colorScheme: scheme === 'dark' ? 'dark' : 'light',
          fontFamily: TYPE.body.fontFamily,
          fontSize: TYPE.body.fontSize,
        }}
      />
    </Field>
  );
}
