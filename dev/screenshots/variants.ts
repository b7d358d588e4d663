import type { Page, ViewportSize } from 'playwright-core';

import type { Language } from '../../src/i18n';
import { VIEWPORTS } from '../browser/preview';

interface Variant {
  viewport: ViewportSize;
  colorScheme: 'light' | 'dark';
  language: Language;
}

const DEFAULT_VARIANT: Variant = { viewport: VIEWPORTS.phone, colorScheme: 'light', language: 'en' };

const VARIANTS = {
  light: {},
  dark: { colorScheme: 'dark' },
  hindi: { language: 'hi' },
  narrow: { viewport: VIEWPORTS.narrow },
  landscape: { viewport: { width: VIEWPORTS.phone.height, height: VIEWPORTS.phone.width } },
  tablet: { viewport: VIEWPORTS.tablet },
} satisfies Record<string, Partial<Variant>>;

export type VariantName = keyof typeof VARIANTS;

export const THEME_VARIANTS: VariantName[] = ['light', 'dark'];
export const PHONE_VARIANTS: VariantName[] = [...THEME_VARIANTS, 'hindi', 'narrow'];
export const ALL_VARIANTS: VariantName[] = [...PHONE_VARIANTS, 'landscape', 'tablet'];

export async function applyVariant(page: Page, name: VariantName): Promise<void> {
  const { viewport, colorScheme, language } = { ...DEFAULT_VARIANT, ...VARIANTS[name] };
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await page.evaluate((code) => window.changeLanguage(code), language);
  // The page receives resize and media query events only when it renders its next frame.
  await page.evaluate(() => new Promise(requestAnimationFrame));
}
