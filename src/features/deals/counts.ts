/** "Offers · 2", or only the label when `count` is zero or unknown. */
export function appendCount(label: string, count: number | undefined): string {
  return count ? `${label} · ${count}` : label;
}
