import { act, renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardHeight } from '../useKeyboardHeight';

/** How each platform reports a keyboard that covers 300 points, of which 24 are the bottom inset. */
const { showEvent, hideEvent, height } = Platform.select({
  ios: { showEvent: 'keyboardWillShow', hideEvent: 'keyboardWillHide', height: 300 },
  android: { showEvent: 'keyboardDidShow', hideEvent: 'keyboardDidHide', height: 276 },
});

function renderWithKeyboard() {
  useSafeAreaInsets.mockReturnValue({ top: 0, right: 0, bottom: 24, left: 0 });
  const { result } = renderHook(useKeyboardHeight);
  act(() => DeviceEventEmitter.emit(showEvent, { endCoordinates: { height } }));
  return result;
}

it('measures the keyboard from the bottom of the screen', () => {
  expect(renderWithKeyboard().current).toBe(300);
});

it('returns 0 after the keyboard hides', () => {
  const result = renderWithKeyboard();

  act(() => DeviceEventEmitter.emit(hideEvent));

  expect(result.current).toBe(0);
});
