import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { insertEmptyMeasures } from '@/src/chart/edits/arrangement';
import { canAddMeasures } from '@/src/chart/measures';
import { MEASURE_LIMIT_MESSAGE } from '@/src/components/arrange/messages';
import { AppText, IconButton, useToast } from '@/src/components/controls';
import { useEditor } from '@/src/context/editor-context';
import { useServices } from '@/src/context/services-context';
import { playRefusalHaptic } from '@/src/services/haptics';
import { opacities, sizes } from '@/src/theme';

import { useGrid, useShownMeasureIndex } from './state/grid-context';

/** On a narrow phone the heading's text extends this far into the padding of each arrow. */
const HEADING_OVERHANG = 13;

interface MeasureNavigatorProps {
  noteLengthName: string;
}

/** The measure's heading, which starts a range selection, between arrows to its neighbours. */
export function MeasureNavigator({ noteLengthName }: MeasureNavigatorProps): ReactElement {
  const measureIndex = useShownMeasureIndex();
  const measureCount = useEditor((state) => state.content.measureOrder.length);
  const canAddMeasure = useEditor((state) => canAddMeasures(state.content, 1));
  const applyEdit = useEditor((state) => state.applyEdit);
  const startRangeSelection = useEditor((state) => state.startRangeSelection);
  const selectMeasure = useGrid((state) => state.selectMeasure);
  const { createId } = useServices();
  const showToast = useToast();
  const measureNumber = measureIndex + 1;

  function addMeasure(): void {
    if (!canAddMeasure) {
      playRefusalHaptic();
      showToast(MEASURE_LIMIT_MESSAGE);
      return;
    }
    applyEdit('Add measure', (content) => insertEmptyMeasures(content, measureCount, 1, createId), {
      selectedMeasureIndex: measureCount,
    });
  }

  function startRange(): void {
    selectMeasure(measureIndex);
    startRangeSelection();
  }

  const arrowProps = { color: 'textSecondary', iconSize: 20 } as const;
  return (
    <View style={styles.navigator}>
      <IconButton
        {...arrowProps}
        icon={ChevronLeft}
        label="Previous measure"
        isDisabled={measureIndex === 0}
        onPress={() => selectMeasure(measureIndex - 1)}
      />
      <Pressable
        role="button"
        aria-label={`Measure ${measureNumber} of ${measureCount}, ${noteLengthName}`}
        accessibilityHint="Selects a range of measures or a section"
        onPress={startRange}
        style={({ pressed }) => [styles.heading, pressed && styles.pressed]}
      >
        <View style={styles.headingText}>
          <AppText
            variant="band"
            color="accent"
            allowFontScaling={false}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={[styles.title, measureNumber >= 100 && styles.longTitle]}
          >
            Measure {measureNumber}
          </AppText>
          <AppText
            variant="metadata"
            color="textSecondary"
            allowFontScaling={false}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.subtitle}
          >
            {noteLengthName}
          </AppText>
        </View>
      </Pressable>
      {measureNumber < measureCount ? (
        <IconButton
          {...arrowProps}
          icon={ChevronRight}
          label="Next measure"
          onPress={() => selectMeasure(measureIndex + 1)}
        />
      ) : (
        <IconButton
          {...arrowProps}
          icon={Plus}
          label="Add measure"
          color={canAddMeasure ? 'accent' : 'textDisabled'}
          onPress={addMeasure}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  navigator: { width: 184, flexShrink: 1, flexDirection: 'row' },
  heading: { flex: 1, height: sizes.touchTarget, justifyContent: 'center' },
  headingText: { alignItems: 'center', marginHorizontal: -HEADING_OVERHANG, pointerEvents: 'none' },
  title: { letterSpacing: 0.6 },
  longTitle: { fontSize: 12, letterSpacing: 0.2 },
  subtitle: { fontSize: 11, letterSpacing: -0.4 },
  pressed: { opacity: opacities.pressed },
});
