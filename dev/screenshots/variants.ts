import type { Locale } from '@contract/primitives';

export type Variant = {
  name: string;
  locale: Locale;
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
  textScale: number;
};

const VIEWPORTS = { 390: { width: 390, height: 844 }, 320: { width: 320, height: 568 } };

function createVariant(
  locale: Locale,
  colorScheme: Variant['colorScheme'],
  width: keyof typeof VIEWPORTS,
  textScale = 1,
): Variant {
  const suffix = textScale === 1 ? '' : `-text${textScale * 100}`;
  const name = `${locale}-${colorScheme}-${width}${suffix}`;
  return { name, locale, colorScheme, viewport: VIEWPORTS[width], textScale };
}

// A scenario runs in the small viewport, so that a list scrolled to its end is at its end in both.
export const VARIANTS: Variant[] = (['ja', 'en'] as const).flatMap((locale) => [
  createVariant(locale, 'light', 320),
  createVariant(locale, 'dark', 320),
  createVariant(locale, 'dark', 390),
  createVariant(locale, 'light', 390),
  createVariant(locale, 'light', 390, 2),
  createVariant(locale, 'light', 320, 2),
]);
