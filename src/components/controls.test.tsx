import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '@dev/testing/renderScreen';

import { Button, DateField, SegmentedControl, Slider, Switch, TextField, TimeField } from '.';

test('a loading button ignores presses', async () => {
  const onPress = jest.fn();
  await renderScreen(<Button label="Save" loading onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).not.toHaveBeenCalled();
});

test('a switch reports the opposite of its value', async () => {
  const onValueChange = jest.fn();
  await renderScreen(<Switch label="Location" value onValueChange={onValueChange} />);

  await userEvent.press(screen.getByRole('switch', { name: 'Location', checked: true }));

  expect(onValueChange).toHaveBeenCalledWith(false);
});

test('a segmented control reports the pressed option', async () => {
  const onChange = jest.fn();
  const options = [
    { value: 'month', label: 'Month' },
    { value: 'year', label: 'Year' },
  ];
  await renderScreen(<SegmentedControl options={options} value="month" onChange={onChange} />);

  await userEvent.press(screen.getByRole('radio', { name: 'Year', checked: false }));

  expect(onChange).toHaveBeenCalledWith('year');
});

test('a text field shows its error in place of its hint', async () => {
  await renderScreen(<TextField label="Price" hint="Per kWh" error="Enter a number" />);

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter a number/);
  expect(screen.queryByText('Per kWh')).toBeNull();
});

test.each([
  ['increment', 2.7],
  ['decrement', 2.5],
])('a screen reader can %s a slider by one step', async (actionName, expectedValue) => {
  const onSlidingComplete = jest.fn();
  await renderScreen(
    <Slider label="Pressure" value={2.6} min={2} max={3} step={0.1} onSlidingComplete={onSlidingComplete} />,
  );

  await fireEvent(screen.getByRole('slider'), 'accessibilityAction', { nativeEvent: { actionName } });

  expect(onSlidingComplete).toHaveBeenCalledWith(expectedValue);
});

test('a time field reports the picked time', async () => {
  const onChange = jest.fn();
  await renderScreen(<TimeField label="From" value="22:00" onChange={onChange} />);

  await userEvent.press(screen.getByRole('button', { name: 'From, 22:00' }));
  await fireEvent.changeText(await screen.findByLabelText('Time'), '23:30');
  await userEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onChange).toHaveBeenCalledWith('23:30');
});

test('an empty date field opens its picker on today', async () => {
  await renderScreen(<DateField label="To" value={null} onChange={jest.fn()} />);

  await userEvent.press(screen.getByRole('button', { name: 'To, Choose' }));

  expect(await screen.findByLabelText('Date')).toHaveDisplayValue('2026-10-02');
});
