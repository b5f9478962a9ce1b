import type { Page } from '@playwright/test';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const TABLET_VIEWPORT = { width: 1180, height: 820 };

interface Variant {
  viewport: { width: number; height: number };
  colorScheme: 'light' | 'dark';
  fontScale?: number;
}

const VARIANTS = {
  light: { viewport: PHONE_VIEWPORT, colorScheme: 'light' },
  dark: { viewport: PHONE_VIEWPORT, colorScheme: 'dark' },
  tablet: { viewport: TABLET_VIEWPORT, colorScheme: 'light' },
  'tablet-portrait': { viewport: { width: 820, height: 1180 }, colorScheme: 'dark' },
  small: { viewport: { width: 320, height: 568 }, colorScheme: 'light' },
  'large-text': { viewport: { width: 375, height: 812 }, colorScheme: 'light', fontScale: 2 },
} satisfies Record<string, Variant>;

type VariantName = keyof typeof VARIANTS;

const variantNames = (process.env.SCREENSHOT_VARIANTS ?? 'light,dark,tablet').split(',') as VariantName[];

/** Ends the capture of an endless list. */
const MAX_HEIGHT = 2400;
/** React Native lays out, measures and lays out again, with no event for the end of that. */
const LAYOUT_DELAY_MS = 500;

/** The app scrolls inside the viewport, so Playwright's fullPage option sees no overflow. */
function measureScrollOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    const overflows = Array.from(document.querySelectorAll('div'))
      .filter((element) => /auto|scroll/.test(getComputedStyle(element).overflowY))
      .filter((element) => !element.closest('[aria-hidden="true"]'))
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflows);
  });
}

/** See dev/standIns/browserFontScale.ts. The app reads the new scale at the next resize. */
function emulateFontScale(page: Page, fontScale: number): Promise<void> {
  return page.evaluate((scale) => globalThis.emulateFontScale(scale), fontScale);
}

async function resizeViewport(page: Page, viewport: Variant['viewport'], fontScale = 1): Promise<void> {
  await emulateFontScale(page, fontScale);
  await page.setViewportSize(viewport);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  if (fontScale !== 1) {
    // The resize may have mounted more text, such as list rows.
    await emulateFontScale(page, fontScale);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
  }
}

export interface CaptureOptions {
  /** Captures one screenful, as for an endless list, instead of the full scroll height. */
  isViewportOnly?: boolean;
}

export async function captureVariants(page: Page, name: string, options: CaptureOptions = {}): Promise<void> {
  const initialViewport = page.viewportSize() ?? PHONE_VIEWPORT;
  for (const variantName of variantNames) {
    const { viewport, colorScheme, fontScale }: Variant = VARIANTS[variantName];
    await page.emulateMedia({ colorScheme });
    await resizeViewport(page, viewport, fontScale);
    const overflow = await measureScrollOverflow(page);
    const hasOpenSheet = (await page.getByRole('dialog').count()) > 0;
    if (overflow > 0 && !hasOpenSheet && !options.isViewportOnly) {
      await resizeViewport(page, { ...viewport, height: Math.min(viewport.height + overflow, MAX_HEIGHT) }, fontScale);
    }
    await page.screenshot({ path: `screenshots/${variantName}/${name}.png` });
  }
  await page.emulateMedia({ colorScheme: 'light' });
  await resizeViewport(page, initialViewport);
}
