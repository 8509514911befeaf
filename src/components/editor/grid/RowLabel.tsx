import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { AppText } from '@/src/components/controls';
import { colors, radii, spacing } from '@/src/theme';

import { useGrid, useShownMeasure } from '../state/grid-context';
import { getUsedRows, GRID_ROWS, type GridRow } from '../state/grid-rows';
import { ROW_LABEL_WIDTH } from './grid-layout';

/** A longer label needs a smaller size to fit. */
const MAX_FULL_SIZE_LENGTH = 6;

interface RowLabelProps {
  row: GridRow;
  height: number;
}

export function RowLabel({ row, height }: RowLabelProps): ReactElement {
  const isUsed = useShownMeasure((measure) => getUsedRows(measure).has(row));
  const openMenu = useGrid((state) => state.openMenu);
  const { name, rowLabel } = GRID_ROWS[row];

  return (
    <Pressable
      role="button"
      aria-label={`${name} row`}
      accessibilityHint="Fills or clears the row, or adds more rows"
      onPress={() => openMenu({ name: 'row', row })}
      style={({ pressed }) => [styles.button, { height }, pressed && styles.pressed]}
    >
      <AppText
        variant="smallLabel"
        color={isUsed ? 'text' : 'textSecondary'}
        allowFontScaling={false}
        numberOfLines={1}
        style={rowLabel.length > MAX_FULL_SIZE_LENGTH && styles.longLabel}
      >
        {rowLabel}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: ROW_LABEL_WIDTH,
    justifyContent: 'center',
    paddingLeft: spacing.xs + 2,
    borderRadius: radii.badge,
  },
  pressed: { backgroundColor: colors.pressedOverlay },
  longLabel: { fontSize: 8.5, letterSpacing: 0 },
});
