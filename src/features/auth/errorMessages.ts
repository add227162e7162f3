import { msg, plural } from '@lingui/core/macro';

import type { ErrorMessages } from '@/api';

export const errorMessages: ErrorMessages = {
  account_not_found: msg`No Dormer account uses this number yet.`,
  code_expired: msg`This code no longer works. Send yourself a new one.`,
  code_incorrect: (parameters) => {
    const attemptsLeft = Number(parameters.attemptsLeft);
    if (attemptsLeft === 0) return msg`That code isn’t right. Send yourself a new one.`;
    return msg`That code isn’t right. ${plural(attemptsLeft, { one: '# try', other: '# tries' })} left.`;
  },
  email_taken: msg`Another account already uses this email.`,
  invalid_credentials: msg`That email and password don’t match. Try again, or reset your password.`,
  invalid_email: msg`Enter an email address, like ana@example.com.`,
  invalid_phone: msg`Enter your mobile number, with its area code.`,
  password_incorrect: msg`That isn’t your current password.`,
  phone_taken: msg`Another account already uses this number.`,
  reset_codes_invalid: msg`One of the codes is wrong or has expired. Check both, or send new ones.`,
  sms_unavailable: msg`We couldn’t text you just now. Try again in a moment.`,
};
