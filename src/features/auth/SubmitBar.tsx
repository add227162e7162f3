import { ActionBar, Button, type ButtonProps } from '@/ui';

interface SubmitBarProps extends Pick<ButtonProps, 'label' | 'variant'> {
  form: { submit: () => void; isSending: boolean; errorMessage?: string };
}

export function SubmitBar({ form, ...buttonProps }: SubmitBarProps) {
  return (
    <ActionBar error={form.errorMessage}>
      <Button {...buttonProps} loading={form.isSending} onPress={form.submit} className="flex-1" />
    </ActionBar>
  );
}
