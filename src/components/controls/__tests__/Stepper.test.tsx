import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Stepper } from '../Stepper';

function renderStepper() {
  const onChange = jest.fn();
  render(<Stepper label="count" value={2} min={1} max={9} onChange={onChange} />);
  return { onChange, button: screen.getByRole('button', { name: 'Increase count' }) };
}

function holdButton(button, repeatCount) {
  fireEvent(button, 'longPress');
  for (let index = 0; index < repeatCount; index++) act(() => jest.runOnlyPendingTimers());
}

beforeEach(() => jest.useFakeTimers());

test('a tap changes the value by one step', () => {
  const { onChange, button } = renderStepper();

  fireEvent.press(button);

  expect(onChange.mock.calls).toEqual([[3]]);
});

test('a held button counts up to the limit', () => {
  const { button } = renderStepper();

  holdButton(button, 20);

  expect(screen.getByText('9')).toBeOnTheScreen();
});

test('a held button reports one change, on release', () => {
  const { onChange, button } = renderStepper();

  holdButton(button, 3);
  fireEvent(button, 'pressOut');

  expect(onChange.mock.calls).toEqual([[6]]);
});
