import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { fontFamilies, textStyles, useTheme } from '@/theme';

import { Field, getInputClassName, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface TextFieldProps extends FieldProps, TextInputProps {
  icon?: IconName;
  prefix?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

const COUNTER_THRESHOLD = 0.75;

function formatCounter({ multiline, maxLength, value = '' }: TextInputProps): string | undefined {
  const isNearLimit = multiline && maxLength && value.length >= maxLength * COUNTER_THRESHOLD;
  return isNearLimit ? `${value.length}/${maxLength}` : undefined;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  className,
  icon,
  prefix,
  trailing,
  secureTextEntry = false,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useLingui();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <Field {...{ label, hideLabel, hint, error, className }} counter={formatCounter(inputProps)}>
      <View className={getInputClassName(Boolean(error), isFocused)}>
        {icon && <Icon name={icon} size={18} color="muted" />}
        {prefix ? <Text color="muted">{prefix}</Text> : null}
        <TextInput
          accessibilityLabel={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.muted}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          secureTextEntry={secureTextEntry && !isRevealed}
          // The default closes the keyboard before the next field opens it again.
          submitBehavior={inputProps.returnKeyType === 'next' ? 'submit' : undefined}
          {...(secureTextEntry && { autoCapitalize: 'none', autoCorrect: false })}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={`min-w-0 flex-1 px-0 py-3 outline-none ${inputProps.multiline ? 'max-h-48 min-h-24' : ''}`}
          // No lineHeight: on a text input it clips descenders.
          style={[
            {
              color: colors.primary,
              fontFamily: fontFamilies.regular,
              fontSize: textStyles.body.fontSize,
            },
            style,
          ]}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? t`Hide characters` : t`Show characters`}
            color="muted"
            className="-mr-3"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
    </Field>
  );
}
