import { chunk, range } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/src/components/controls';
import { colors, radii, spacing } from '@/src/theme';

const LARGE_FONT_SCALE = 1.3;
const LARGE_TEXT_COLUMN_COUNT = 2;

export interface MenuTile {
  label: string;
  /** A picture of what the tile writes. */
  preview: ReactNode;
  onPress: () => void;
  /** Makes the tile a radio button. */
  isSelected?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
}

interface MenuTilesProps {
  tiles: readonly MenuTile[];
  maxColumnCount?: number;
}

export function MenuTiles({ tiles, maxColumnCount = 4 }: MenuTilesProps): ReactElement {
  const isTextLarge = useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
  const columnCount = Math.min(
    tiles.length,
    isTextLarge ? LARGE_TEXT_COLUMN_COUNT : maxColumnCount,
  );
  return (
    <View style={styles.rows}>
      {chunk(tiles, columnCount).map((rowTiles) => (
        <View key={rowTiles[0].label} style={styles.row}>
          {range(columnCount).map((index) => (
            <View key={index} style={styles.cell}>
              {index in rowTiles && <Tile {...rowTiles[index]} />}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

function Tile({ label, preview, onPress, isSelected, accessibilityLabel }: MenuTile): ReactElement {
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={accessibilityLabel ?? label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.tile,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      <View style={styles.preview}>{preview}</View>
      <AppText variant="description" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.transparent,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  pressed: { backgroundColor: colors.cardRaised },
  preview: { height: 30, justifyContent: 'center' },
});
