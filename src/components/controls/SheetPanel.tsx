import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardHeight } from '@/src/hooks/useKeyboardHeight';
import { colors, durationsMs, radii, sizes, spacing } from '@/src/theme';

const HANDLE_HEIGHT = 12;
const ANIMATION = { duration: durationsMs.sheet, easing: Easing.out(Easing.cubic) };

export interface SheetPanelProps extends PropsWithChildren {
  isOpen: boolean;
  onClose: () => void;
  /** Fills the screen's height instead of fitting the content, for a sheet that holds a list. */
  isTall?: boolean;
  /** Limits the height of a tall sheet whose list is short. */
  preferredHeight?: number;
  /** Set to false while `onClose` may leave the sheet open, as for a form with changes. */
  canSwipeToClose?: boolean;
}

export function SheetPanel({
  isOpen,
  onClose,
  isTall = false,
  preferredHeight = Infinity,
  canSwipeToClose = true,
  children,
}: SheetPanelProps): ReactElement {
  const sheetRef = useRef<BottomSheet>(null);
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const snapIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: snapIndex.get() + 1 }));

  useEffect(() => {
    if (!isOpen) sheetRef.current?.forceClose();
  }, [isOpen]);

  const topInset = insets.top + spacing.md;
  const maxHeight = window.height - topInset - HANDLE_HEIGHT - keyboardHeight;
  const marginHorizontal = Math.max(0, (window.width - sizes.maxContentWidth) / 2);

  return (
    <>
      <Animated.View style={[styles.backdrop, backdropStyle]}>
        <Pressable aria-hidden onPress={() => onClose()} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={snapIndex}
        animationConfigs={ANIMATION}
        topInset={topInset}
        enablePanDownToClose={canSwipeToClose}
        enableContentPanningGesture={!isTall}
        enableOverDrag={false}
        activeOffsetY={[-12, 12]}
        keyboardBlurBehavior="restore"
        onClose={isOpen ? onClose : undefined}
        handleComponent={SheetHandle}
        backgroundComponent={null}
        style={[styles.sheet, { marginHorizontal }]}
      >
        <BottomSheetView>
          <View
            style={[
              { maxHeight, paddingBottom: keyboardHeight > 0 ? 0 : insets.bottom },
              isTall && { height: Math.min(maxHeight, preferredHeight + insets.bottom) },
            ]}
          >
            {children}
          </View>
        </BottomSheetView>
      </BottomSheet>
    </>
  );
}

function SheetHandle(): ReactElement {
  return (
    <View style={styles.handle}>
      <View style={styles.grabber} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
    overflow: 'hidden',
  },
  handle: {
    height: HANDLE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.card,
  },
  grabber: { width: 36, height: 5, borderRadius: radii.badge, backgroundColor: colors.lightOff },
});
