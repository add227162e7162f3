const decimalFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 2 });

const AMOUNT_PATTERN = /^\$?(\d{1,3}(?:,\d{3})+|\d*)(\.\d*)?(k|m|mm|mil|million)?$/;

/** 1850 becomes "1,850" and 2.5 stays "2.5". */
export function formatNumber(value: number): string {
  return decimalFormat.format(value);
}

/** 450000 becomes "$450,000". */
export function formatPrice(dollars: number): string {
  const sign = dollars < 0 ? '-' : '';
  return `${sign}$${formatNumber(Math.round(Math.abs(dollars)))}`;
}

/** 450000 becomes "$450K" and 1250000 "$1.25M". Hermes on iOS lacks Intl's compact notation. */
export function formatCompactPrice(dollars: number): string {
  const sign = dollars < 0 ? '-' : '';
  const rounded = Number(Math.abs(dollars).toPrecision(3));
  if (rounded >= 1_000_000) return `${sign}$${formatNumber(rounded / 1_000_000)}M`;
  if (rounded >= 1_000) return `${sign}$${formatNumber(rounded / 1_000)}K`;
  return formatPrice(dollars);
}

/** Parses "$450k", "450,000" or "1.2M" to whole dollars; null when `text` is not an amount. */
export function parsePrice(text: string): number | null {
  const match = AMOUNT_PATTERN.exec(text.replace(/\s/g, '').toLowerCase());
  if (!match) return null;
  const [, integerPart = '', fractionPart = '', suffix] = match;
  const digits = integerPart.replaceAll(',', '') + fractionPart;
  if (!/\d/.test(digits)) return null;

  let multiplier = 1;
  if (suffix) multiplier = suffix === 'k' ? 1_000 : 1_000_000;
  const dollars = Math.round(Number(digits) * multiplier);
  return Number.isSafeInteger(dollars) ? dollars : null;
}
