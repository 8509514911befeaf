import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the height that the keyboard covers, measured from the bottom of the screen. */
export function useKeyboardHeight(): number {
  const [height, setHeight] = useState(0);
  const insets = useSafeAreaInsets();
  const isAndroid = Platform.OS === 'android';

  useEffect(() => {
    // Android emits no "will" events.
    const subscriptions = [
      Keyboard.addListener(isAndroid ? 'keyboardDidShow' : 'keyboardWillShow', (event) =>
        setHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener(isAndroid ? 'keyboardDidHide' : 'keyboardWillHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [isAndroid]);

  // Android reports the height above the navigation bar.
  return isAndroid && height > 0 ? height + insets.bottom : height;
}
