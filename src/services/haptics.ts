import { noop } from 'es-toolkit';
import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

/** Plays the tick for a pad, a dial step or a choice. A phone without haptics rejects, which is ignored. */
export function playSelectionHaptic(): void {
  // On Android, selectionAsync is a 50 ms vibration rather than a tick.
  const feedback =
    Platform.OS === 'android'
      ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Clock_Tick)
      : Haptics.selectionAsync();
  feedback.catch(noop);
}

export function playRefusalHaptic(): void {
  const feedback =
    Platform.OS === 'android'
      ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Reject)
      : Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
  feedback.catch(noop);
}
