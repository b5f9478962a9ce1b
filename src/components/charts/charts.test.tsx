import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { makeMutable } from 'react-native-reanimated';

import { renderScreen } from '@dev/testing/renderScreen';

import { BarChart, LineChart, StackedBar } from '.';

async function renderLineChart() {
  const cursor = makeMutable<number | null>(null);
  await renderScreen(
    <LineChart
      summary="Power from 3 to 11 kW"
      series={{
        color: 'green',
        points: [
          { x: 0, y: 3 },
          { x: 10, y: 7 },
          { x: 100, y: 11 },
        ],
      }}
      gaps={[{ start: 10, end: 100 }]}
      cursor={cursor}
      formatX={String}
      formatTooltip={(point) => `${point.y} kW`}
    />,
  );
  await fireEvent(screen.getByLabelText('Power from 3 to 11 kW'), 'layout', {
    nativeEvent: { layout: { width: 300, height: 168 } },
  });
  return cursor;
}

describe('LineChart', () => {
  test('shows the point nearest to the cursor', async () => {
    const cursor = await renderLineChart();

    await act(() => cursor.set(8));

    expect(await screen.findByText('7 kW')).toBeOnTheScreen();
  });

  test('shows no value inside a gap', async () => {
    const cursor = await renderLineChart();

    await act(() => cursor.set(50));

    expect(await screen.findByText('No data')).toBeOnTheScreen();
  });
});

describe('BarChart', () => {
  const groups = [
    { key: '2026-07', label: 'Jul', accessibilityLabel: 'July, 0 km', value: 0 },
    { key: '2026-08', label: 'Aug', accessibilityLabel: 'August, no data', value: null },
    { key: '2026-09', label: 'Sep', accessibilityLabel: 'September, 1,684 km', value: 1684 },
  ];

  test('marks a missing value but not a zero', async () => {
    await renderScreen(<BarChart groups={groups} summary="Distance by month" />);

    expect(screen.getByRole('button', { name: 'August, no data' })).toHaveTextContent(/—/);
    expect(screen.getByRole('button', { name: 'July, 0 km' })).not.toHaveTextContent(/—/);
  });

  test.each([
    ['labels the axis when a month has a value', 2, true],
    ['leaves the axis unlabeled when no month has a value', null, false],
  ])('%s', async (_, value, expected) => {
    const group = { key: '2026-08', label: 'Aug', accessibilityLabel: 'August', value };

    await renderScreen(<BarChart groups={[group]} summary="Cost by month" />);

    const labels = screen.getByLabelText('Cost by month').queryAll((node) => node.props.content === '2');
    expect(labels.length > 0).toBe(expected);
  });

  test('reports the pressed bar', async () => {
    const onSelect = jest.fn();
    await renderScreen(
      <BarChart groups={groups} summary="Distance by month" selectedKey="2026-09" onSelect={onSelect} />,
    );

    await userEvent.press(screen.getByRole('button', { name: 'July, 0 km' }));

    expect(onSelect).toHaveBeenCalledWith('2026-07');
  });
});

test('StackedBar leaves out a segment without a share', async () => {
  const segments = [
    { key: 'wind', value: 74, color: 'teal' },
    { key: 'coal', value: 0, color: 'black' },
  ];

  await renderScreen(<StackedBar segments={segments} summary="Energy by source" />);

  expect(screen.getByLabelText('Energy by source').children).toHaveLength(1);
});
