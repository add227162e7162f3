import { useState } from 'react';

import { formatNumber, formatPrice, parsePrice } from '@/lib';

import { TextField, type TextFieldProps } from './TextField';

export interface MoneyFieldProps extends Omit<TextFieldProps, 'value' | 'onChange'> {
  /** Whole dollars; null when empty; NaN when the text is not an amount. */
  value: number | null;
  onChange: (value: number | null) => void;
}

function parseAmount(text: string): number | null {
  if (text.trim() === '') return null;
  // Editing "450,000" in place leaves commas anywhere, so they carry no meaning between digits.
  return parsePrice(text.replace(/,(?=[\d,]*$)/g, '')) ?? NaN;
}

function formatAmount(value: number | null): string {
  return value === null || Number.isNaN(value) ? '' : formatNumber(value);
}

/** Accepts "$450k", "450,000" and "450000", and shows the grouped digits once it loses focus. */
export function MoneyField({ value, onChange, onBlur, hint, ...props }: MoneyFieldProps) {
  const [typedText, setTypedText] = useState<string | null>(null);
  const isTypedTextCurrent = typedText !== null && Object.is(parseAmount(typedText), value);
  const text = isTypedTextCurrent ? typedText : formatAmount(value);

  return (
    <TextField
      prefix="$"
      keyboardType="decimal-pad"
      maxLength={16}
      {...props}
      hint={value && text !== formatAmount(value) ? formatPrice(value) : hint}
      value={text}
      onChangeText={(nextText) => {
        setTypedText(nextText);
        onChange(parseAmount(nextText));
      }}
      onBlur={(event) => {
        if (!Number.isNaN(value)) setTypedText(null);
        onBlur?.(event);
      }}
    />
  );
}
