import type { ColorName } from '@/theme';

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

export const toneColors: Record<Tone, { background: ColorName; foreground: ColorName }> = {
  neutral: { background: 'track', foreground: 'secondary' },
  accent: { background: 'accentTint', foreground: 'accentText' },
  success: { background: 'successTint', foreground: 'success' },
  warning: { background: 'warningTint', foreground: 'warning' },
  danger: { background: 'dangerTint', foreground: 'danger' },
};
