import { useLingui } from '@lingui/react/macro';
import { Controller, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { fontFamilies, textStyles } from '@/theme';
import { FormTextField, TextField, type TextFieldProps } from '@/ui';

import { CODE_LENGTH, extractCode, MAX_NAME_LENGTH, MIN_PASSWORD_LENGTH } from './fieldSchemas';

interface AccountFieldProps<Values extends FieldValues, Output> extends Partial<
  Omit<TextFieldProps, 'value' | 'onChange'>
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function NameField<Values extends FieldValues, Output>(
  props: AccountFieldProps<Values, Output>,
) {
  const { t } = useLingui();
  return (
    <FormTextField
      label={t`Full name`}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      maxLength={MAX_NAME_LENGTH}
      {...props}
    />
  );
}

export function PhoneField<Values extends FieldValues, Output>(
  props: AccountFieldProps<Values, Output>,
) {
  const { t } = useLingui();
  return (
    <FormTextField
      label={t`Mobile number`}
      placeholder={t`(312) 555-0123`}
      autoComplete="tel"
      inputMode="tel"
      {...props}
    />
  );
}

export function EmailField<Values extends FieldValues, Output>(
  props: AccountFieldProps<Values, Output>,
) {
  const { t } = useLingui();
  return (
    <FormTextField
      label={t`Email`}
      placeholder={t`you@example.com`}
      autoComplete="email"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>(
  props: AccountFieldProps<Values, Output>,
) {
  const { t } = useLingui();
  return (
    <FormTextField label={t`Password`} autoComplete="current-password" secureTextEntry {...props} />
  );
}

export function NewPasswordField<Values extends FieldValues, Output>(
  props: AccountFieldProps<Values, Output>,
) {
  const { t } = useLingui();
  return (
    <PasswordField
      label={t`New password`}
      hint={t`At least ${MIN_PASSWORD_LENGTH} characters.`}
      autoComplete="new-password"
      {...props}
    />
  );
}

const codeStyle = {
  fontFamily: fontFamilies.semibold,
  fontSize: textStyles.title1.fontSize,
  letterSpacing: 8,
  textAlign: 'center',
} as const;

/** It sets no `maxLength`, which would cut a pasted "048 213" before the space is removed. */
export function CodeField<Values extends FieldValues, Output>({
  control,
  name,
  onComplete,
  ...props
}: AccountFieldProps<Values, Output> & { onComplete?: () => void }) {
  const { t } = useLingui();
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          label={t`${CODE_LENGTH}-digit code`}
          autoComplete="one-time-code"
          inputMode="numeric"
          maxFontSizeMultiplier={1.3}
          style={codeStyle}
          value={field.value}
          error={fieldState.error?.message}
          onChangeText={(text) => {
            const code = extractCode(text);
            if (code === field.value) return;
            field.onChange(code);
            if (code.length === CODE_LENGTH) onComplete?.();
          }}
          {...props}
        />
      )}
    />
  );
}
