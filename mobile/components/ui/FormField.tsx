import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface Props<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A TextField bound to a form. `form.setFocus(name)` reaches it, for moving on with Return. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Props<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...rest}
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
