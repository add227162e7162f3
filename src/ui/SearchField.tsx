import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

const MAX_SEARCH_LENGTH = 100;
const SEARCH_DELAY_MS = 250;

interface SearchFieldProps extends Omit<TextFieldProps, 'onChange'> {
  /** Also the default placeholder. */
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchField({ label, value, onChange, ...fieldProps }: SearchFieldProps) {
  const { t } = useLingui();
  return (
    <TextField
      label={label}
      hideLabel
      placeholder={label}
      icon="search"
      value={value}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      maxLength={MAX_SEARCH_LENGTH}
      onChangeText={onChange}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            label={t`Clear search`}
            color="muted"
            className="-mr-3"
            onPress={() => onChange('')}
          />
        )
      }
      {...fieldProps}
    />
  );
}

/** The text of a SearchField, and `search`: that text, trimmed, once typing pauses. */
export function useSearchText(initialText = '') {
  const [searchText, setSearchText] = useState(initialText);
  const [search] = useDebounce(searchText.trim(), SEARCH_DELAY_MS);
  return { searchText, setSearchText, search };
}
