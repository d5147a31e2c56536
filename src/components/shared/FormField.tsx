import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Field, type FieldProps } from './Field';
import { PesoField, type PesoFieldProps } from './PesoField';

interface Bound<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  /** Said in place of the schema's own message while the value is invalid. */
  invalidMessage?: string;
}

/** A `Field` bound to react-hook-form. */
export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  invalidMessage,
  error,
  ...rest
}: Bound<Values, Parsed> & FieldProps) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field
      {...rest}
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={error ?? (fieldState.error && (invalidMessage ?? fieldState.error.message))}
    />
  );
}

/** A `PesoField` bound to a react-hook-form value in cents. */
export function FormPesoField<Values extends FieldValues, Parsed>({
  control,
  name,
  invalidMessage,
  error,
  ...rest
}: Bound<Values, Parsed> & Omit<PesoFieldProps, 'cents' | 'onChangeCents'>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <PesoField
      {...rest}
      ref={field.ref}
      cents={field.value ?? null}
      onChangeCents={field.onChange}
      onBlur={field.onBlur}
      error={error ?? (fieldState.error && (invalidMessage ?? fieldState.error.message))}
    />
  );
}
