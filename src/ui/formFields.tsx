import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
  type RefCallBack,
} from 'react-hook-form';

import { ChoiceField, MultiChoiceField, type ChipFieldProps } from './ChipField';
import { DateField, type DateFieldProps } from './DateField';
import { MoneyField, type MoneyFieldProps } from './MoneyField';
import { TextField, type TextFieldProps } from './TextField';

/** A field's own props, with react-hook-form supplying the value and the error. */
type BoundProps<Props, Values extends FieldValues, Output> = Omit<Props, 'value' | 'onChange'> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

type Binding<Value> = {
  valueProps: { value: Value; onChange: (value: Value) => void; error?: string };
  focusProps: { ref: RefCallBack; onBlur: () => void };
};

function useBinding<Value, Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: FieldPath<Values>,
): Binding<Value> {
  const { field, fieldState } = useController({ control, name });
  return {
    valueProps: {
      value: field.value as Value,
      onChange: field.onChange,
      error: fieldState.error?.message,
    },
    focusProps: { ref: field.ref, onBlur: field.onBlur },
  };
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<TextFieldProps, Values, Output>) {
  const { valueProps, focusProps }: Binding<string | null> = useBinding(control, name);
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
  const { valueProps, focusProps }: Binding<number | null> = useBinding(control, name);
  return <MoneyField {...valueProps} {...focusProps} value={valueProps.value ?? null} {...props} />;
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<DateFieldProps, Values, Output>) {
  const { valueProps }: Binding<string> = useBinding(control, name);
  return <DateField {...valueProps} {...props} />;
}

export function FormChoiceField<Values extends FieldValues, Output, Value>({
  control,
  name,
  ...props
}: BoundProps<ChipFieldProps<Value, Value>, Values, Output>) {
  const { valueProps }: Binding<Value> = useBinding(control, name);
  return <ChoiceField {...valueProps} {...props} />;
}

export function FormMultiChoiceField<Values extends FieldValues, Output, Value>({
  control,
  name,
  ...props
}: BoundProps<ChipFieldProps<Value, Value[]>, Values, Output>) {
  const { valueProps }: Binding<Value[]> = useBinding(control, name);
  return <MultiChoiceField {...valueProps} {...props} />;
}
