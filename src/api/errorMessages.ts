import { i18n, type MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { ApiError, type ErrorParameters, type FieldError } from './ApiError';

type ErrorMessage = MessageDescriptor | ((parameters: ErrorParameters) => MessageDescriptor);

/** User-facing text by error code. For a field error, the key `field.code` wins over `code`. */
export type ErrorMessages = Record<string, ErrorMessage>;

const COMMON_MESSAGES: ErrorMessages = {
  offline: msg`Needs a connection. Try again when you’re back online.`,
  timeout: msg`This is taking too long. Check your connection and try again.`,
  write_expired: msg`This change waited too long for a connection. Please make it again.`,
};

const STATUS_MESSAGES: Record<number, MessageDescriptor> = {
  401: msg`Your session has ended. Sign in again.`,
  403: msg`Your account can’t do this.`,
  404: msg`This is no longer available.`,
  409: msg`This changed while you were looking. Refresh and try again.`,
  413: msg`This is too large to send.`,
  422: msg`Check what you entered and try again.`,
  429: msg`Too many tries. Wait a few minutes and try again.`,
};

const COMMON_FIELD_MESSAGES: ErrorMessages = {
  missing: msg`Fill this in.`,
  string_too_short: msg`This is too short.`,
  string_too_long: msg`This is too long.`,
  too_short: msg`Choose at least one.`,
  too_long: msg`Choose fewer.`,
  greater_than: msg`This is too low.`,
  greater_than_equal: msg`This is too low.`,
  less_than: msg`This is too high.`,
  less_than_equal: msg`This is too high.`,
};

const UNKNOWN_ERROR = msg`Something went wrong on our side. Try again in a moment.`;
const UNKNOWN_FIELD_ERROR = msg`This doesn’t look right. Check it and try again.`;

function findFieldMessage({ field, code }: FieldError, messages: ErrorMessages) {
  return messages[`${field}.${code}`] ?? messages[code];
}

function translateMessage(message: ErrorMessage, parameters: ErrorParameters): string {
  return i18n._(typeof message === 'function' ? message(parameters) : message);
}

/** Translates an error for the user, preferring a feature's own `messages`. */
export function getErrorMessage(error: unknown, messages: ErrorMessages = {}): string {
  if (!(error instanceof ApiError)) return i18n._(UNKNOWN_ERROR);
  const [fieldError] = error.fieldErrors;
  return translateMessage(
    messages[error.code] ??
      (fieldError && findFieldMessage(fieldError, messages)) ??
      COMMON_MESSAGES[error.code] ??
      STATUS_MESSAGES[error.status] ??
      UNKNOWN_ERROR,
    error.parameters,
  );
}

/**
 * Shows each field error at its field. Any other error goes to `formState.errors.root`, which
 * react-hook-form clears on the next submit.
 */
export function applyErrorToForm<Values extends FieldValues>(
  error: unknown,
  form: Pick<UseFormReturn<Values>, 'setError' | 'getValues'>,
  messages: ErrorMessages = {},
): void {
  const { fieldErrors = [], parameters = {} } = error instanceof ApiError ? error : {};
  let shownCount = 0;
  for (const fieldError of fieldErrors) {
    // An error in one element of a list, such as `zips.2`, is shown at the list's field.
    const [field = ''] = fieldError.field.split('.');
    if (!(field in form.getValues())) continue;
    const message =
      findFieldMessage({ ...fieldError, field }, messages) ??
      COMMON_FIELD_MESSAGES[fieldError.code] ??
      UNKNOWN_FIELD_ERROR;
    form.setError(
      field as Path<Values>,
      { message: translateMessage(message, parameters) },
      { shouldFocus: shownCount === 0 },
    );
    shownCount += 1;
  }
  if (shownCount === 0) form.setError('root', { message: getErrorMessage(error, messages) });
}
