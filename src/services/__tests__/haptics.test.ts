import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import { playRefusalHaptic, playSelectionHaptic } from '../haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
}));

it("plays the platform's tick for a selection", () => {
  const [nativeFunction, expectedArguments] = Platform.select({
    ios: [Haptics.selectionAsync, []],
    android: [Haptics.performAndroidHapticsAsync, ['clock-tick']],
  });

  playSelectionHaptic();

  expect(nativeFunction).toHaveBeenLastCalledWith(...expectedArguments);
});

it("plays the platform's error feedback for a refusal", () => {
  const [nativeFunction, expectedType] = Platform.select({
    ios: [Haptics.notificationAsync, 'error'],
    android: [Haptics.performAndroidHapticsAsync, 'reject'],
  });

  playRefusalHaptic();

  expect(nativeFunction).toHaveBeenLastCalledWith(expectedType);
});
