const US_PHONE_PATTERN = /^(?:\+?1)?([2-9]\d{2})([2-9]\d{2})(\d{4})$/;

/** Parses a US number as people type it to E.164; null when `text` is not one. */
export function parsePhone(text: string): string | null {
  // Contacts apps wrap a copied number in invisible direction marks (category Cf).
  const match = US_PHONE_PATTERN.exec(text.replace(/[\s().\-\u2010-\u2015\u202a-\u202e]/g, ''));
  return match ? `+1${match.slice(1).join('')}` : null;
}

/** "+13125550142" becomes "(312) 555-0142". Other formats are returned unchanged. */
export function formatPhone(phone: string): string {
  return phone.replace(US_PHONE_PATTERN, '($1) $2-$3');
}
