export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radius = { control: 14, card: 22, round: 999 } as const;

export const TOUCH_TARGET = 48;
export const MAX_CONTENT_WIDTH = 560;

/** Large type is capped: at twice its size a countdown would not fit a small phone. */
export const typeScale = {
  countdown: { size: 54, line: 62, weight: '700', maxScale: 1.1 },
  figure: { size: 34, line: 40, weight: '700', maxScale: 1.2 },
  title: { size: 22, line: 28, weight: '700', maxScale: 1.5 },
  heading: { size: 18, line: 24, weight: '700', maxScale: 1.75 },
  strong: { size: 16, line: 22, weight: '600', maxScale: 2 },
  body: { size: 16, line: 22, weight: '400', maxScale: 2 },
  label: { size: 14, line: 19, weight: '600', maxScale: 2 },
  caption: { size: 14, line: 19, weight: '400', maxScale: 2 },
  tab: { size: 12, line: 16, weight: '600', maxScale: 1.25 },
  tag: { size: 12, line: 16, weight: '600', maxScale: 1.5 },
} as const;

export type TypeVariant = keyof typeof typeScale;
