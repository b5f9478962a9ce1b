import { createDemoApi } from './createDemoApi';
import { loadDataset } from './dataset';

const dataset = loadDataset();
const { logbook } = dataset;
const carId = logbook.car.id;
const api = createDemoApi(dataset);

async function listAllTrips(filter = {}) {
  const pages = [await api.trips.listTrips(carId, filter, null)];
  while (pages.at(-1)!.nextCursor) {
    pages.push(await api.trips.listTrips(carId, filter, pages.at(-1)!.nextCursor));
  }
  return { items: pages.flatMap((page) => page.items), months: pages.flatMap((page) => page.months) };
}

describe('trips', () => {
  it('pages through every trip once', async () => {
    const { items } = await listAllTrips();

    expect(items.map((trip) => trip.id)).toEqual(logbook.trips.map((trip) => trip.id));
  });

  it('covers 14 months', async () => {
    const { months } = await listAllTrips();

    expect(new Set(months.map(({ month }) => month)).size).toBe(14);
  });

  it('totals each finished month as the server did for its recap', async () => {
    const { months } = await listAllTrips();

    for (const [month, recap] of Object.entries(logbook.recapsByMonth)) {
      expect(months.find((totals) => totals.month === month)).toMatchObject({
        tripCount: recap.tripCount,
        distanceKm: expect.closeTo(recap.distanceKm!, 1),
      });
    }
  });

  it('combines the date, tag and distance filters', async () => {
    const filter = { from: '2026-10-26', to: '2026-10-26', tag: 'errands', minDistanceKm: 12 };

    const { items, months } = await listAllTrips(filter);

    expect(items).toMatchObject([{ startAddr: 'Work', endAddr: 'Old Town' }]);
    expect(months).toMatchObject([{ month: '2026-10', tripCount: 1, distanceKm: items[0]!.distanceKm }]);
  });

  it('counts the trips that a filter lists', async () => {
    const { items } = await listAllTrips({ tag: 'family' });

    expect(await api.trips.countTrips(carId, { tag: 'family' })).toMatchObject({ tripCount: items.length });
  });

  it('decodes a route up to the position and energy at which its trip ended', async () => {
    for (const { id, endLat, endLon, energyKwh } of logbook.trips.slice(0, 5)) {
      const { points } = await api.trips.getTrip(id);

      expect(points.at(-1)).toMatchObject({
        lat: expect.closeTo(endLat!, 2),
        lon: expect.closeTo(endLon!, 2),
        energyKwh: expect.closeTo(energyKwh!, 0),
      });
    }
  });

  it('marks the point after a gap', async () => {
    const { points, gaps } = await api.trips.getTrip(logbook.trips.find((trip) => trip.hasGaps)!.id);

    const markedTimes = points.filter((point) => point.isAfterGap).map((point) => Date.parse(point.t));

    expect(markedTimes).toEqual([Date.parse(gaps[0]!.endAt)]);
  });

  it('reports an unknown trip as not found', async () => {
    await expect(api.trips.getTrip('unknown')).rejects.toMatchObject({ status: 404 });
  });
});

describe('charges', () => {
  it('lists the active session on the first page only', async () => {
    const firstPage = await api.charges.listCharges({ carId });
    const secondPage = await api.charges.listCharges({ carId, cursor: firstPage.nextCursor! });

    expect([firstPage.active?.status, secondPage.active]).toEqual(['active', null]);
  });

  it('has priced home and fast sessions', async () => {
    const sessions = await Promise.all(logbook.charges.items.map(({ id }) => api.charges.getCharge(id)));

    expect(new Set(sessions.map((session) => session.locationType))).toEqual(new Set(['home', 'fast']));
    expect(sessions.filter((session) => session.costAmount === null)).toEqual([]);
  });
});

describe('account', () => {
  it('keeps changed units', async () => {
    const { account } = createDemoApi(dataset);
    const units = { distance: 'mi', temp: 'C', pressure: 'psi' } as const;

    await account.updateAccount({ units });

    expect((await account.getAccount()).units).toEqual(units);
  });

  it('words the checks in the changed units', async () => {
    const { account, checks } = createDemoApi(dataset);

    await account.updateAccount({ units: { distance: 'mi', temp: 'F', pressure: 'psi' } });

    expect((await checks.getChecks()).cars[0]!.answers.battery.online.report).toMatch(/\d miles/);
  });

  it('refuses any other change', async () => {
    await expect(api.account.updateAccount({ timezone: 'Asia/Tokyo' })).rejects.toMatchObject({ code: 'read_only' });
  });
});
