import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<TValues extends FieldValues> extends TextFieldProps {
  control: Control<TValues>;
  name: Path<TValues>;
}

/** A TextField that is bound to a react-hook-form field. */
export function FormField<TValues extends FieldValues>({
  control,
  name,
  ...textFieldProps
}: FormFieldProps<TValues>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={fieldState.error?.message}
      {...textFieldProps}
    />
  );
}
