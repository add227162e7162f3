import { useLingui } from '@lingui/react/macro';

import { TextField } from '@/ui';

interface ClientSearchFieldProps {
  value: string;
  onChangeText: (value: string) => void;
}

export function ClientSearchField(props: ClientSearchFieldProps) {
  const { t } = useLingui();
  return (
    <TextField
      {...props}
      hideLabel
      label={t`Search clients`}
      placeholder={t`Search clients`}
      icon="search"
      autoCorrect={false}
      returnKeyType="search"
      maxLength={100}
    />
  );
}
