import { expect, type Page } from '@playwright/test';

export const DEMO_BANNER = 'You’re exploring a demo car';

/** Goes from Welcome to the demo's Car tab. */
export async function enterDemo(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Try demo car' }).click();
  await expect(page.getByText(DEMO_BANNER)).toBeVisible();
}
