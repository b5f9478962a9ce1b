import { expect, test } from './support/fixtures';

interface FakeTeslaReport {
  requests: { method: string; path: string }[];
}

test(
  'a car asleep for 2 h shows cached values, and a refresh does not wake it',
  { tag: '@acceptance' },
  async ({ page, app, server, user }) => {
    await server.runSteps(user.carId, [{ step: 'sleep', hours: 2, minutes: 5 }]);
    await app.open(user, '/car');
    await expect(page.getByText('Asleep · 2 h ago')).toBeVisible();
    const reportBefore = await server.sendControlRequest<FakeTeslaReport>('GET', '/dev/tesla');

    const snapshotResponse = page.waitForResponse(`**/cars/${user.carId}/snapshot`);
    // A browser has no pull gesture. The badge calls the same function, and CarScreen.test.tsx covers the gesture.
    await page.getByRole('button', { name: 'Asleep · 2 h ago' }).click();

    expect(await (await snapshotResponse).json()).toMatchObject({ state: 'asleep', source: 'cache' });
    // Charge level, lock, software, windows, tires and location.
    await expect(page.getByText('2 h ago · cache')).toHaveCount(6);
    const report = await server.sendControlRequest<FakeTeslaReport>('GET', '/dev/tesla');
    expect(report.requests).toEqual(reportBefore.requests);
    expect(report.requests.filter(({ path }) => /wake_up|command|vehicle_data/.test(path))).toEqual([]);
  },
);

test('the car switcher remembers its choice after a restart', async ({ page, app, server }) => {
  const user = await server.createUser({ cars: [{ name: 'Aurora' }, { name: 'Comet', model: '3' }] });
  await app.open(user, '/car');

  await page.getByRole('button', { name: 'Aurora, switch car' }).click();
  await page.getByRole('radio', { name: /Comet/ }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.reload();

  await expect(page.getByRole('button', { name: 'Comet, switch car' })).toBeVisible();
});

test('a charge appears on the Car tab without a refresh', async ({ page, app, server, user }) => {
  await app.open(user, '/car');
  await expect(page.getByText(/^Parked/)).toBeVisible();

  await server.runSteps(user.carId, [{ step: 'charge', minutes: 20, kw: 11 }]);

  await expect(page.getByText(/^Charging · /)).toBeVisible();
  await expect(page.getByRole('button', { name: /Live charge/ })).toContainText('11.0 kW');
});
