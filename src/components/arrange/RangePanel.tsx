import { capitalize } from 'es-toolkit';
import { useIsFocused } from 'expo-router';
import Metronome from 'lucide-react-native/icons/metronome';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { getRangeSpan } from '@/src/chart/hairpin-spans';
import { formatRange } from '@/src/chart/measure-range';
import { AppText, SheetAction, SheetHeader } from '@/src/components/controls';
import { selectIsSelectingRange, useEditor, useSelectedRange } from '@/src/context/editor-context';
import { useBackButton } from '@/src/hooks/useBackButton';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import { colors, sizes, spacing } from '@/src/theme';

import { ActionTiles } from './ActionTiles';
import { ArrangeSheets, type SheetRequest } from './ArrangeSheets';
import { listHairpinActions } from './hairpin-drafts';
import { LimitBanner } from './LimitBanner';
import { RangePresets } from './RangePresets';
import { RangePreview } from './RangePreview';
import { RangeSteppers } from './RangeSteppers';
import { useMeasureActions } from './useMeasureActions';

/** Covers its parent while a range of measures is being selected. */
export function RangePanel(): ReactElement {
  const isSelectingRange = useEditor(selectIsSelectingRange);
  const endRangeSelection = useEditor((state) => state.endRangeSelection);
  const [request, setRequest] = useState<SheetRequest | null>(null);

  function finishSheet(): void {
    setRequest(null);
    endRangeSelection();
  }

  return (
    <>
      {isSelectingRange && <RangeControls onOpenSheet={setRequest} onDone={endRangeSelection} />}
      <ArrangeSheets request={request} onClose={() => setRequest(null)} onDone={finishSheet} />
    </>
  );
}

interface RangeControlsProps {
  onOpenSheet: (request: SheetRequest) => void;
  onDone: () => void;
}

function RangeControls({ onOpenSheet, onDone }: RangeControlsProps): ReactElement {
  const content = useEditor((state) => state.content);
  const selectRange = useEditor((state) => state.selectRange);
  const range = useSelectedRange();
  const actions = useMeasureActions(onDone);
  const { isTablet, isLandscape } = useScreenLayout();
  const hasColumns = isTablet && isLandscape;
  useBackButton(useIsFocused(), onDone);

  const repeat = { label: 'Repeat', icon: Repeat, onPress: () => onOpenSheet({ name: 'repeat' }) };
  const timeSig = {
    label: 'Time signature',
    icon: Metronome,
    onPress: () => onOpenSheet({ name: 'timeSig' }),
  };
  const hairpins = listHairpinActions(getRangeSpan(content, range), capitalize, (draft) =>
    onOpenSheet({ name: 'hairpin', draft }),
  );

  return (
    <View style={styles.panel}>
      <View style={styles.header}>
        <SheetHeader
          title={formatRange(range)}
          leading={
            <SheetAction label="Sections" onPress={() => onOpenSheet({ name: 'sections' })} />
          }
          trailing={<SheetAction label="Done" isPrimary onPress={onDone} />}
        />
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.body, hasColumns && styles.columns]}
      >
        <View style={[styles.group, hasColumns && styles.column]}>
          {hasColumns && <RangePreview content={content} range={range} />}
          <RangeSteppers
            range={range}
            measureCount={content.measureOrder.length}
            onChange={selectRange}
          />
          <AppText variant="description" color="textSecondary">
            Tap the last measure on the staff, or pick a length.
          </AppText>
          <RangePresets content={content} range={range} onChange={selectRange} />
        </View>
        <View style={[styles.group, styles.actions, hasColumns && styles.column]}>
          <LimitBanner actions={[actions.pasteOver, actions.duplicate]} />
          <ActionTiles actions={[actions.copy, actions.pasteOver, actions.duplicate]} />
          <ActionTiles actions={[repeat, ...hairpins]} />
          <ActionTiles actions={[timeSig, actions.clear, actions.delete]} />
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { position: 'absolute', inset: 0, backgroundColor: colors.sheet },
  header: { paddingTop: spacing.xs, backgroundColor: colors.card },
  body: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  columns: { maxWidth: 2 * sizes.maxContentWidth, flexDirection: 'row', gap: spacing.xl },
  column: { flex: 1, justifyContent: 'center' },
  group: { gap: spacing.sm },
  actions: { flexGrow: 1 },
});
