import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { View } from 'react-native';

import { Button, Checkbox, Field } from '@/ui';

interface ConsentFieldProps {
  value: boolean;
  onChange: (value: boolean) => void;
  error?: string;
}

/** The error and the links are indented to start below the checkbox's label. */
export function ConsentField({ value, onChange, error }: ConsentFieldProps) {
  const { t } = useLingui();
  return (
    <View className="mt-2">
      <Checkbox
        label={t`I agree to the terms and privacy policy`}
        value={value}
        onChange={onChange}
        hasError={error !== undefined}
      />
      <Field label={t`Terms`} hideLabel error={error} className="ml-[34px]" />
      <View className="ml-[22px] flex-row flex-wrap">
        <Button
          label={t`Terms of use`}
          variant="text"
          size="small"
          onPress={() => router.push('/legal/terms')}
        />
        <Button
          label={t`Privacy policy`}
          variant="text"
          size="small"
          onPress={() => router.push('/legal/privacy')}
        />
      </View>
    </View>
  );
}
