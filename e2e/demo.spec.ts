import { DEMO_BANNER, enterDemo } from './support/demo';
import { expect, test } from './support/fixtures';

/** Only the dev entry requests the first; the others are the preview's own fonts and images, which a phone bundles. */
const PREVIEW_PATH_PATTERN = /^\/(dev\/clock$|assets\/)/;

test(
  'a fresh install opens the demo tabs under a banner, with no sign-in and no request',
  { tag: '@acceptance' },
  async ({ page, app }) => {
    await page.goto('/');
    await expect(page.getByRole('button', { name: 'Try demo car' })).toBeVisible();
    const requestedUrls: string[] = [];
    page.on('request', (request) => requestedUrls.push(request.url()));
    page.on('websocket', (socket) => requestedUrls.push(socket.url()));
    const contentByTab = [
      ['Car', page.getByText('Demo car', { exact: true })],
      ['Trips', page.getByTestId('trip-row')],
      ['Charging', page.getByTestId('active-charge')],
      ['Insights', page.getByText('Home grid')],
      ['Settings', page.getByText('Appearance')],
    ] as const;

    await enterDemo(page);

    for (const [tab, content] of contentByTab) {
      await app.openTab(tab);
      await expect(content.first()).toBeVisible();
      await expect(page.getByText(DEMO_BANNER)).toBeVisible();
    }
    await expect(page.getByRole('textbox', { name: 'Email' })).toHaveCount(0);
    expect(requestedUrls.filter((url) => !PREVIEW_PATH_PATTERN.test(new URL(url).pathname))).toEqual([]);
  },
);

test('the demo opens without a network and shows no offline state', async ({ page, app }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Try demo car' })).toBeVisible();
  await app.setAirplaneMode(true);

  await enterDemo(page);
  await app.openTab('Trips');
  await page.getByRole('button', { name: 'Export trips' }).click();

  await expect(page.getByRole('button', { name: 'Export as CSV' })).toBeEnabled();
  await expect(page.getByText(/offline/i)).toHaveCount(0);
});

test('deleting a demo trip explains that the demo is read-only', async ({ page, app }) => {
  await page.goto('/');
  await enterDemo(page);
  await app.openTab('Trips');
  await page.getByTestId('trip-row').first().click();

  await page.getByRole('button', { name: 'Delete trip' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('The demo is read-only')).toBeVisible();
});

test('an account that signs in after the demo sees only its own logbook', async ({ page, app, user }) => {
  await page.goto('/');
  await enterDemo(page);
  await app.openTab('Trips');
  await expect(page.getByTestId('trip-row').first()).toBeVisible();

  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('button', { name: 'Try demo car' })).toBeVisible();
  await app.signIn(user.email);
  await app.openTab('Trips');

  await expect(page.getByText('No trips yet.')).toBeVisible();
  await expect(page.getByText('Demo car')).toHaveCount(0);
});
