import { useLingui } from '@lingui/react/macro';

import { IconButton } from './IconButton';
import { TextField } from './TextField';

const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps) {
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
    />
  );
}
