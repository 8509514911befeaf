import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/src/theme';

import { cardGridStyles, useColumnCount } from './card-grid';

const ROW_OPACITIES = [1, 0.7, 0.4];

export function LibrarySkeleton(): ReactElement {
  const columnCount = useColumnCount();
  return (
    <View accessible role="progressbar" aria-label="Loading charts" style={cardGridStyles.content}>
      {ROW_OPACITIES.map((opacity) => (
        <View key={opacity} style={[styles.row, { opacity }]}>
          {range(columnCount).map((columnIndex) => (
            <View key={columnIndex} style={cardGridStyles.cell}>
              <View style={styles.card}>
                <View style={[styles.line, styles.titleLine]} />
                <View style={styles.line} />
              </View>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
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
