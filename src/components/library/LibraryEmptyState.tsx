import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createEmptyMeasure } from '@/src/chart/measures';
import type { ChartContent } from '@/src/chart/model';
import { parseNoteRows } from '@/src/chart/row-notation';
import { EmptyState } from '@/src/components/controls';
import { NotationThumbnail } from '@/src/components/staff/NotationThumbnail';
import { spacing } from '@/src/theme';

const ROCK_BEAT: ChartContent = {
  title: 'Rock beat',
  timeSig: '4/4',
  bpm: 100,
  defaultSubdivision: 8,
  measureOrder: ['beat'],
  measures: {
    beat: {
      ...createEmptyMeasure('beat', 8),
      notes: parseNoteRows({ hhClosed: 'xxxx xxxx', snare: '--a- --a-', kick: 'x--- xx--' }),
    },
  },
  hairpins: [],
};

export function LibraryEmptyState({ children }: PropsWithChildren): ReactElement {
  return (
    <EmptyState
      title="No charts yet"
      message="Tap in a groove, see it as notation, hear it back and share it as a PDF."
      illustration={
        <View style={styles.illustration}>
          <NotationThumbnail content={ROCK_BEAT} height={110} color="accent" />
        </View>
      }
    >
      {children}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  illustration: { width: 300, maxWidth: '100%', marginBottom: spacing.md },
});
