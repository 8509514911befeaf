import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/src/theme';

import { OverlayHost } from './OverlayHost';

/** The root of every route: applies the safe area and hosts the screen's sheets and dialogs. */
export function Screen({ children }: PropsWithChildren): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <OverlayHost>
        <View
          style={[
            styles.content,
            { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
          ]}
        >
          {children}
        </View>
      </OverlayHost>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.screen, overflow: 'hidden' },
  content: { flex: 1 },
});
