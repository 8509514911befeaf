import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/src/theme';

const CARD_OPACITIES = [1, 0.7, 0.4];

export function LibrarySkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading charts" style={styles.list}>
      {CARD_OPACITIES.map((opacity) => (
        <View key={opacity} style={[styles.card, { opacity }]}>
          <View style={[styles.line, styles.titleLine]} />
          <View style={styles.line} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10, paddingHorizontal: spacing.lg },
  card: {
    height: 120,
    justifyContent: 'space-between',
    padding: 14,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  line: { width: 200, height: 10, borderRadius: radii.badge, backgroundColor: colors.control },
  titleLine: { width: 140, height: 16 },
});
