import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldErrors, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { applyErrorToForm, useApiMutation } from '@/api';
import { useDiscardGuard } from '@/ui';

import { errorMessages } from './errorMessages';

interface AccountFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<Input>;
  /** Asks before edited values are discarded by leaving the screen. */
  guardsInput?: boolean;
  onInvalid?: (errors: FieldErrors<Input>) => void;
  /** Sends the parsed values and acts on the response. A rejection is shown in the form. */
  send: (values: Output) => Promise<unknown>;
}

/** A validated form whose submission needs a connection. */
export function useAccountForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  guardsInput = false,
  onInvalid,
  send,
}: AccountFormOptions<Input, Output>) {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const mutation = useApiMutation({
    send,
    onError: (error) => applyErrorToForm(error, form, errorMessages),
  });
  // `send` navigates away on success, so a running request must not trigger the question.
  const isSent = mutation.isPending || mutation.isSuccess;
  const { allowLeave } = useDiscardGuard(guardsInput && form.formState.isDirty && !isSent);

  return {
    ...form,
    allowLeave,
    submit: () => void form.handleSubmit((values) => mutation.mutate(values), onInvalid)(),
    isSending: mutation.isPending,
    sendError: mutation.error,
    /** The message of a failure that belongs to no field. */
    errorMessage: form.formState.errors.root?.message,
  };
}
