import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { AppText } from '@/src/components/controls';
import { colors, radii, typography } from '@/src/theme';

import { useGrid, useShownMeasure } from '../state/grid-context';
import { getUsedRows, GRID_ROWS, type GridRow } from '../state/grid-rows';
import { ROW_LABEL_WIDTH } from './grid-layout';
import { useLabelScale } from './useLabelScale';

/** A longer label needs a smaller size to fit. */
const MAX_FULL_SIZE_LENGTH = 6;
const LONG_LABEL_FONT_SIZE = 8.5;
const LEFT_PADDING = 6;

interface RowLabelProps {
  row: GridRow;
  height: number;
}

export function RowLabel({ row, height }: RowLabelProps): ReactElement {
  const isUsed = useShownMeasure((measure) => getUsedRows(measure).has(row));
  const openMenu = useGrid((state) => state.openMenu);
  const { name, rowLabel } = GRID_ROWS[row];
  const scale = useLabelScale();
  const isLong = rowLabel.length > MAX_FULL_SIZE_LENGTH;
  const fontSize = (isLong ? LONG_LABEL_FONT_SIZE : typography.smallLabel.fontSize) * scale;

  return (
    <Pressable
      role="button"
      aria-label={`${name} row`}
      accessibilityHint="Fills or clears the row, or adds more rows"
      onPress={() => openMenu({ name: 'row', row })}
      style={({ pressed }) => [
        styles.button,
        { width: ROW_LABEL_WIDTH * scale, height, paddingLeft: LEFT_PADDING * scale },
        pressed && styles.pressed,
      ]}
    >
      <AppText
        variant="smallLabel"
        color={isUsed ? 'text' : 'textSecondary'}
        allowFontScaling={false}
        numberOfLines={1}
        style={[{ fontSize }, isLong && styles.longLabel]}
      >
        {rowLabel}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', borderRadius: radii.badge },
  pressed: { backgroundColor: colors.pressedOverlay },
  longLabel: { letterSpacing: 0 },
});
