import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRequiredContext } from '@/src/hooks/useRequiredContext';
import { colors, fadeIn, radii, sizes, spacing } from '@/src/theme';

import { AppText } from './AppText';

const TOAST_DURATION_MS = 3500;

type ShowToast = (message: string) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  // An object, so that showing the same message again restarts the timeout.
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const insets = useSafeAreaInsets();

  function showToast(message: string): void {
    setToast({ message });
    AccessibilityInfo.announceForAccessibility(message);
  }

  useEffect(() => {
    if (!toast) return undefined;
    const timeout = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View style={[styles.container, { top: insets.top + sizes.header + spacing.sm }]}>
          <Animated.View role="status" style={[styles.toast, fadeIn]}>
            <AppText variant="description">{toast.message}</AppText>
          </Animated.View>
        </View>
      )}
    </ToastContext>
  );
}

/** Returns a function that shows a short message above the screen. It never blocks touches. */
export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastProvider');
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.track,
    borderRadius: radii.card,
    backgroundColor: colors.cardRaised,
  },
});
