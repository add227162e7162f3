import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { ChoiceField, MultiChoiceField, type ChipFieldProps } from './ChipField';
import { DateField, type DateFieldProps } from './DateField';
import { MoneyField, type MoneyFieldProps } from './MoneyField';
import { TextField, type TextFieldProps } from './TextField';

/** A field's own props, with react-hook-form supplying the value and the error. */
type BoundProps<Props, Values extends FieldValues, Output> = Omit<Props, 'value' | 'onChange'> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

function useBinding<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: FieldPath<Values>,
) {
  const { field, fieldState } = useController({ control, name });
  return {
    valueProps: { value: field.value, onChange: field.onChange, error: fieldState.error?.message },
    focusProps: { ref: field.ref, onBlur: field.onBlur },
  };
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<TextFieldProps, Values, Output>) {
  const { valueProps, focusProps } = useBinding(control, name);
  const { value, onChange, error } = valueProps;
  return (
    <TextField
      {...focusProps}
      value={value ?? ''}
      onChangeText={onChange}
      error={error}
      {...props}
    />
  );
}

export function FormMoneyField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<MoneyFieldProps, Values, Output>) {
  const { valueProps, focusProps } = useBinding(control, name);
  return <MoneyField {...valueProps} {...focusProps} value={valueProps.value ?? null} {...props} />;
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<DateFieldProps, Values, Output>) {
  return <DateField {...useBinding(control, name).valueProps} {...props} />;
}

export function FormChoiceField<Values extends FieldValues, Output, Value>({
  control,
  name,
  ...props
}: BoundProps<ChipFieldProps<Value, Value>, Values, Output>) {
  return <ChoiceField<Value> {...useBinding(control, name).valueProps} {...props} />;
}

export function FormMultiChoiceField<Values extends FieldValues, Output, Value>({
  control,
  name,
  ...props
}: BoundProps<ChipFieldProps<Value, Value[]>, Values, Output>) {
  return <MultiChoiceField<Value> {...useBinding(control, name).valueProps} {...props} />;
}
