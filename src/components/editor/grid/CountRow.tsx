import { groupBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';

import { AppText } from '@/src/components/controls';
import { colors, radii } from '@/src/theme';

import { useGrid } from '../state/grid-context';
import { COUNT_ROW_HEIGHT, type ColumnLayout } from './grid-layout';
import { PlayingSlotMarker } from './PlayingSlotMarker';
import { useLabelScale } from './useLabelScale';

const FONT_SIZE = 11;
/** The advance of a monospace character and a share of the gap, as a fraction of the font size. */
const CHARACTER_WIDTH_EM = 0.66;

interface CountRowProps {
  layout: ColumnLayout;
  playingSlot: DerivedValue<number | null>;
}

/** The counts above the pads. Each beat is a button that opens the beat menu. */
export function CountRow({ layout, playingSlot }: CountRowProps): ReactElement {
  const openMenu = useGrid((state) => state.openMenu);
  const { columns, padWidth } = layout;
  const beats = Object.values(groupBy(columns, (column) => column.beatIndex));
  const maxFontSize = FONT_SIZE * useLabelScale();

  function getFontSize(syllable: string): number {
    return Math.min(maxFontSize, padWidth / (syllable.length * CHARACTER_WIDTH_EM));
  }

  return (
    <View style={styles.row}>
      <PlayingSlotMarker layout={layout} playingSlot={playingSlot} style={styles.playingCount} />
      {beats.map((beatColumns) => {
        const [{ beatIndex, gapWidth }] = beatColumns;
        return (
          <Pressable
            key={beatIndex}
            role="button"
            aria-label={`Beat ${beatIndex + 1}`}
            accessibilityHint="Clears the beat or changes it to triplets"
            onPress={() => openMenu({ name: 'beat', beatIndex })}
            style={({ pressed }) => [
              styles.beat,
              { paddingLeft: gapWidth },
              pressed && styles.pressed,
            ]}
          >
            {beatColumns.map(({ slot, syllable }, index) => (
              <AppText
                key={slot}
                variant={index === 0 ? 'value' : 'metadata'}
                color={index === 0 ? 'text' : 'textSecondary'}
                allowFontScaling={false}
                style={[styles.count, { width: padWidth, fontSize: getFontSize(syllable) }]}
              >
                {syllable}
              </AppText>
            ))}
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: COUNT_ROW_HEIGHT, flexDirection: 'row' },
  beat: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.badge },
  pressed: { backgroundColor: colors.pressedOverlay },
  count: { textAlign: 'center' },
  playingCount: {
    top: 4,
    bottom: 3,
    borderRadius: radii.badge,
    backgroundColor: colors.accentHighlight,
  },
});
