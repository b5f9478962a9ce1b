import { expect, type Locator, type Page } from '@playwright/test';

/** Accepts the preview's permission prompt, which Playwright otherwise dismisses. Call it on an alerts screen. */
export async function allowNotifications(page: Page): Promise<void> {
  page.once('dialog', (dialog) => void dialog.accept());
  await page.getByRole('button', { name: 'Allow', exact: true }).click();
  await expect(page.getByText('Allow notifications')).toBeHidden();
}

/** The banners of the preview's notifications, newest first. */
export function getNotifications(page: Page): Locator {
  return page.getByTestId('notification');
}
