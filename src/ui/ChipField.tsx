import { Chip, ChipRow } from './Chip';
import { Field, type FieldProps } from './Field';
import type { Option } from './SegmentedControl';

export interface ChipFieldProps<Value, Selection> extends FieldProps {
  options: readonly Option<Value>[];
  value: Selection;
  onChange: (value: Selection) => void;
}

/** Chooses one option. */
export function ChoiceField<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: Omit<ChipFieldProps<Value, Value>, 'value'> & { value: Value | null | undefined }) {
  return (
    <Field {...fieldProps}>
      <ChipRow>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            accessibilityRole="radio"
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

/** Chooses any number of options. */
export function MultiChoiceField<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: ChipFieldProps<Value, Value[]>) {
  return (
    <Field {...fieldProps}>
      <ChipRow>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            label={option.label}
            icon={option.icon}
            selected={value.includes(option.value)}
            onPress={() => onChange(toggleItem(value, option.value))}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}
