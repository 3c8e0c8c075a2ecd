export type Tone = 'info' | 'positive' | 'warning' | 'negative' | 'neutral';

/** Each tone is also the name of the text colour that goes on its background. */
export const TONE_BACKGROUND_CLASSES: Record<Tone, string> = {
  info: 'bg-info-tint',
  positive: 'bg-positive-tint',
  warning: 'bg-warning-tint',
  negative: 'bg-negative-tint',
  neutral: 'bg-neutral-tint',
};
