import type { Page } from '@playwright/test';

declare global {
  interface Window {
    spokenTexts: string[];
  }
}

/** Replaces the browser's speech engine, which has no voices in headless Chromium. Call it before the app opens. */
export async function recordSpeech(page: Page): Promise<void> {
  await page.addInitScript(() => {
    window.spokenTexts = [];
    window.speechSynthesis.speak = ({ text }) => window.spokenTexts.push(text);
  });
}

export function listSpokenTexts(page: Page): Promise<string[]> {
  return page.evaluate(() => window.spokenTexts);
}
