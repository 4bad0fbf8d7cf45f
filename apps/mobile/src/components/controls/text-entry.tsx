import type { ReactElement } from 'react';
import { Controller, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { Field, type FieldProps } from './field';
import { InputBox, type InputBoxProps } from './input-box';

type Props = FieldProps & InputBoxProps;

export function TextEntry({ label, hint, error, style, ...input }: Props): ReactElement {
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <InputBox aria-label={label} accessibilityHint={error ?? hint} invalid={!!error} {...input} />
    </Field>
  );
}

interface FormProps<Values extends FieldValues, Output> extends Props {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A text entry bound to a string field of a form. */
export function FormTextEntry<Values extends FieldValues, Output>({
  control,
  name,
  ...entry
}: FormProps<Values, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextEntry
          ref={field.ref}
          value={field.value ?? ''}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message}
          {...entry}
        />
      )}
    />
  );
}
