import { t } from '@lingui/core/macro';
import { z } from 'zod';

import { parsePhone } from '@/lib';

export const CODE_LENGTH = 6;
export const MAX_NAME_LENGTH = 80;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

export function createNameSchema() {
  return z
    .string()
    .trim()
    .min(1, t`Enter your name.`);
}

export function createPhoneSchema() {
  return z
    .string()
    .transform(parsePhone)
    .pipe(z.string(t`Enter your mobile number, with its area code.`));
}

export function createEmailSchema() {
  const error = t`Enter an email address, like ana@example.com.`;
  return z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.email({ pattern: z.regexes.unicodeEmail, error }));
}

export function createPasswordSchema() {
  return z.string().min(1, t`Enter your password.`);
}

export function createNewPasswordSchema() {
  return z
    .string()
    .min(MIN_PASSWORD_LENGTH, t`Use at least ${MIN_PASSWORD_LENGTH} characters.`)
    .max(MAX_PASSWORD_LENGTH, t`Use at most ${MAX_PASSWORD_LENGTH} characters.`);
}

export function createCodeSchema() {
  return z.string().length(CODE_LENGTH, t`Enter all ${CODE_LENGTH} digits.`);
}

/** Turns an empty field into `undefined`, and checks any other text against `schema`. */
export function allowEmpty(schema: z.ZodType<string, string>) {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? undefined : text))
    .pipe(schema.optional());
}

/** Finds the code in "048 213" or in a whole pasted message, which starts with it. */
export function extractCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
