import type { ColorName } from '../theme/tokens';

export type Tone = 'neutral' | 'positive' | 'warning' | 'negative';

export const TONE_COLORS: Record<Tone, { fill: ColorName; content: ColorName }> = {
  neutral: { fill: 'muted', content: 'secondaryText' },
  positive: { fill: 'positiveTint', content: 'positive' },
  warning: { fill: 'warningTint', content: 'warning' },
  negative: { fill: 'negativeTint', content: 'negative' },
};
