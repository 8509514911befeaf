import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RangePanel } from '@/src/components/arrange/RangePanel';
import { selectIsSelectingRange, useEditor } from '@/src/context/editor-context';

interface RangeAreaProps extends PropsWithChildren {
  style?: StyleProp<ViewStyle>;
}

/** The part of the Editor that the range panel covers while a range is being selected. */
export function RangeArea({ children, style }: RangeAreaProps): ReactElement {
  const isSelectingRange = useEditor(selectIsSelectingRange);
  return (
    <View style={[styles.shrinkable, style]}>
      <View aria-hidden={isSelectingRange} collapsable={false} style={styles.shrinkable}>
        {children}
      </View>
      <RangePanel />
    </View>
  );
}

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
});
