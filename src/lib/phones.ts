const US_PHONE_PATTERN = /^(?:\+?1)?([2-9]\d{2})(\d{3})(\d{4})$/;
const INTERNATIONAL_PHONE_PATTERN = /^\+[2-9]\d{6,14}$/;
// Includes typographic dashes, and the direction marks that Contacts puts around a copied number.
const SEPARATOR_PATTERN = /[\s().\-\u2010-\u2015\u202a-\u202e]/g;

/** Parses a number as people type it to E.164; null when `text` is not one. US is the default. */
export function parsePhone(text: string): string | null {
  const compactText = text.replace(SEPARATOR_PATTERN, '');
  if (US_PHONE_PATTERN.test(compactText)) return compactText.replace(US_PHONE_PATTERN, '+1$1$2$3');
  return INTERNATIONAL_PHONE_PATTERN.test(compactText) ? compactText : null;
}

/** "+13125550142" becomes "(312) 555-0142". A number outside the US is returned unchanged. */
export function formatPhone(phone: string): string {
  return phone.replace(US_PHONE_PATTERN, '($1) $2-$3');
}
