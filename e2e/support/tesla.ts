import { expect, type Page } from '@playwright/test';

import type { DevServer } from './DevServer';

/** Goes from the first Link Car step through the fake Tesla's authorization page. */
export async function signInWithTesla(page: Page, email: string): Promise<void> {
  await page.getByRole('button', { name: /with Tesla$/ }).click();
  const teslaPage = page.getByTitle('Tesla sign-in page').contentFrame();
  await teslaPage.getByLabel('Tesla account email').fill(email);
  await teslaPage.getByRole('button', { name: 'Allow' }).click();
}

export async function selectVehicles(page: Page, names: string[]): Promise<void> {
  for (const name of names) {
    await page.getByRole('checkbox', { name }).click();
  }
}

/** Links cars of the fake Tesla account of `email`, starting from the first Link Car step. */
export async function linkCars(page: Page, email: string, names: string[]): Promise<void> {
  await signInWithTesla(page, email);
  await selectVehicles(page, names);
  await page.getByRole('button', { name: /^Link \d car/ }).click();
  await expect(page.getByText('Choose your cars')).toBeHidden();
}

export async function listConfiguredVins(server: DevServer): Promise<string[]> {
  return Object.keys((await server.sendControlRequest<{ configs: object }>('GET', '/dev/tesla')).configs);
}
