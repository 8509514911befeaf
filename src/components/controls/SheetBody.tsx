import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { spacing } from '@/src/theme';

/** The padded content of a sheet. It scrolls when it overflows; otherwise a drag moves the sheet. */
export function SheetBody({ children }: PropsWithChildren): ReactElement {
  const [viewportSize, handleLayout] = useLayoutSize();
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = viewportSize !== null && contentHeight > viewportSize.height + 1;

  return (
    <ScrollView
      enabled={isOverflowing}
      scrollEnabled={isOverflowing}
      keyboardShouldPersistTaps="handled"
      onLayout={handleLayout}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 20, padding: spacing.lg },
});
