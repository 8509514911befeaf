import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardHeight } from '@/src/hooks/useKeyboardHeight';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import { colors, fadeIn, radii, sizes, spacing } from '@/src/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Overlay } from './OverlayHost';

interface DialogProps extends PropsWithChildren {
  title: string;
  message?: string;
  onClose: () => void;
}

/** A centred dialog, shown while it is mounted. A tap outside does not close it or lose typed text. */
export function Dialog({ title, message, onClose, children }: DialogProps): ReactElement {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const { isLandscape, isTablet } = useScreenLayout();

  return (
    <Overlay isOpen onClose={onClose}>
      <Animated.View
        style={[
          styles.backdrop,
          fadeIn,
          { paddingTop: insets.top, paddingBottom: Math.max(insets.bottom, keyboardHeight) },
        ]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={[styles.panel, isLandscape && !isTablet && styles.widePanel]}
          contentContainerStyle={styles.content}
        >
          <View style={styles.text}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {message !== undefined && <AppText color="textBody">{message}</AppText>}
          </View>
          {children}
        </ScrollView>
      </Animated.View>
    </Overlay>
  );
}

interface DialogActionsProps {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  /** Omit for a dialog with a single button. */
  onCancel?: () => void;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  isBusy?: boolean;
}

export function DialogActions({
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  isDestructive = false,
  isConfirmDisabled = false,
  isBusy = false,
}: DialogActionsProps): ReactElement {
  return (
    <View style={styles.actions}>
      {onCancel && (
        <Button
          label={cancelLabel}
          variant="secondary"
          isDisabled={isBusy}
          onPress={onCancel}
          style={styles.action}
        />
      )}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isDisabled={isConfirmDisabled}
        isBusy={isBusy}
        onPress={onConfirm}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.backdrop,
  },
  panel: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 380,
    marginVertical: spacing.sm,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.track,
    borderRadius: radii.sheet,
    backgroundColor: colors.sheet,
  },
  widePanel: { maxWidth: sizes.maxContentWidth },
  content: { gap: spacing.lg, padding: 20 },
  text: { gap: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '45%' },
});
