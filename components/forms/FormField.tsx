import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { useValidationMessage } from '@/lib/i18n/useValidationMessage';

import { TextField, type TextFieldProps } from './TextField';

type Props<Values extends FieldValues, Parsed> = Omit<TextFieldProps, 'value' | 'ref'> & {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  /** Another field to check again when this one changes. */
  deps?: FieldPath<Values>;
};

/** A text field bound to a form. The schema's complaint comes first, then the `error` handed in. */
export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  deps,
  error,
  onChangeText,
  ...props
}: Props<Values, Parsed>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { deps } });
  const validationMessage = useValidationMessage();
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onBlur={onBlur}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      error={fieldState.error ? validationMessage(fieldState.error.message) : error}
    />
  );
}
