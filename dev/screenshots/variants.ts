import type { Page, ViewportSize } from 'playwright-core';

import type { Language } from '../../src/i18n';
import { VIEWPORTS } from '../browser/preview';

interface Variant {
  viewport: ViewportSize;
  colorScheme: 'light' | 'dark';
  language: Language;
  fontScale: number;
}

const DEFAULT_VARIANT: Variant = {
  viewport: VIEWPORTS.phone,
  colorScheme: 'light',
  language: 'en',
  fontScale: 1,
};

const VARIANTS = {
  light: {},
  dark: { colorScheme: 'dark' },
  hindi: { language: 'hi' },
  'large-font': { fontScale: 1.3 },
  narrow: { viewport: VIEWPORTS.narrow },
  landscape: { viewport: { width: VIEWPORTS.phone.height, height: VIEWPORTS.phone.width } },
  tablet: { viewport: VIEWPORTS.tablet },
  'tablet-portrait': { viewport: { width: 768, height: 1024 } },
} satisfies Record<string, Partial<Variant>>;

export type VariantName = keyof typeof VARIANTS;

export const THEME_VARIANTS: VariantName[] = ['light', 'dark'];
export const PHONE_VARIANTS: VariantName[] = [...THEME_VARIANTS, 'hindi', 'large-font', 'narrow'];
export const ALL_VARIANTS: VariantName[] = [...PHONE_VARIANTS, 'landscape', 'tablet', 'tablet-portrait'];

export async function applyVariant(page: Page, name: VariantName): Promise<void> {
  const { viewport, colorScheme, ...settings } = { ...DEFAULT_VARIANT, ...VARIANTS[name] };
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  // A render before the next frame would read the media query, and Chromium would then send no event for it.
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.evaluate(({ language, fontScale }) => {
    window.changeLanguage(language);
    window.setFontScale(fontScale);
  }, settings);
}
