import { t } from '@lingui/core/macro';

import type { LetterSummary } from '@/features/letters/queries';
import { formatNumber, formatPrice } from '@/lib';

export function compareWithListPrice(price: number, listPrice: number): string {
  if (price === listPrice) return t`At list price`;
  const difference = Math.abs(price - listPrice);
  const amount = formatPrice(difference);
  const percent = formatNumber(Math.round((difference / listPrice) * 1000) / 10);
  return price > listPrice
    ? t`${amount} (${percent}%) above list`
    : t`${amount} (${percent}%) below list`;
}

/** Only a preview: the server decides whether the letter allows the offer. */
export function compareWithLetter(price: number, letter: LetterSummary | null) {
  if (!letter) return { text: t`Needed for a financed offer`, isCovered: false };
  if (letter.state === 'expired') return { text: t`The letter has expired`, isCovered: false };
  if (letter.state === 'rejected') return { text: t`The letter was rejected`, isCovered: false };
  if (letter.amount >= price) return { text: t`Covers this offer`, isCovered: true };
  const shortfall = formatPrice(price - letter.amount);
  return { text: t`${shortfall} short of this offer`, isCovered: false };
}
