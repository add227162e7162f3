import { msg, t } from '@lingui/core/macro';
import { z } from 'zod';

import type { ErrorMessages } from '@/api';

export const MAX_LICENSE_NO_LENGTH = 30;
export const MAX_BROKERAGE_LENGTH = 100;
const MAX_SERVICE_ZIP_COUNT = 500;

export function createProfileSchema() {
  return z.object({
    licenseNo: z
      .string()
      .trim()
      .toUpperCase()
      .min(1, t`Enter your license number`),
    licenseState: z
      .string()
      .trim()
      .toUpperCase()
      .length(2, t`Two letters`),
    brokerage: z
      .string()
      .trim()
      .min(1, t`Enter your brokerage`),
    serviceZips: z
      .array(z.string())
      .min(1, t`Add at least one city or ZIP code`)
      .max(MAX_SERVICE_ZIP_COUNT, t`Choose up to ${MAX_SERVICE_ZIP_COUNT} ZIP codes`),
  });
}

export type ProfileValues = z.infer<ReturnType<typeof createProfileSchema>>;

export const errorMessages: ErrorMessages = {
  invalid_license_no: msg`Enter the letters and digits as they appear on your license`,
  unknown_state: msg`Not a state`,
  unknown_zip: msg`One of these ZIP codes isn’t in use. Remove it and try again.`,
};
