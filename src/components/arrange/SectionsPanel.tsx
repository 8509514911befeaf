import ListMusic from 'lucide-react-native/icons/list-music';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { duplicateSection, moveSection } from '@/src/chart/edits/sections';
import { getRangeLength, isInRange } from '@/src/chart/measure-range';
import { canAddMeasures } from '@/src/chart/measures';
import { countPlayedMeasures, formatPlayedMeasureCount, listRepeats } from '@/src/chart/repeats';
import { listSections, type Section } from '@/src/chart/sections';
import { AppText, Banner, EmptyState } from '@/src/components/controls';
import { useEditor } from '@/src/context/editor-context';
import { useServices } from '@/src/context/services-context';
import { spacing } from '@/src/theme';

import { EditSheetHeader } from './EditSheetHeader';
import { MEASURE_LIMIT_MESSAGE } from './messages';
import { SectionChips } from './SectionChips';
import { SectionRow } from './SectionRow';

interface SectionsPanelProps {
  onClose: () => void;
}

export function SectionsPanel({ onClose }: SectionsPanelProps): ReactElement {
  const content = useEditor((state) => state.content);
  const selectedMeasureIndex = useEditor((state) => state.selectedMeasureIndex);
  const applyEdit = useEditor((state) => state.applyEdit);
  const selectMeasure = useEditor((state) => state.selectMeasure);
  const { createId } = useServices();
  const sections = listSections(content);
  const repeats = listRepeats(content);

  function canDuplicate({ range }: Section): boolean {
    return canAddMeasures(content, getRangeLength(range));
  }

  function jumpToSection(sectionIndex: number): void {
    selectMeasure(sections[sectionIndex].range.startIndex);
    onClose();
  }

  function duplicateSectionAt(sectionIndex: number): void {
    const { range } = sections[sectionIndex];
    applyEdit('Duplicate section', (chart) => duplicateSection(chart, sectionIndex, createId), {
      selectedMeasureIndex: range.endIndex + getRangeLength(range),
    });
  }

  return (
    <>
      <EditSheetHeader title="Sections" onClose={onClose} />
      {sections.some((section) => section.name) ? (
        <FlatList
          data={sections}
          keyExtractor={({ range }) => content.measureOrder[range.startIndex]}
          contentContainerStyle={styles.list}
          renderItem={({ item: section, index }) => (
            <SectionRow
              section={section}
              playedMeasureCount={countPlayedMeasures(content, section.range, repeats)}
              isSelected={isInRange(section.range, selectedMeasureIndex)}
              index={index}
              sectionCount={sections.length}
              canDuplicate={canDuplicate(section)}
              onJump={() => jumpToSection(index)}
              onDuplicate={() => duplicateSectionAt(index)}
              onMove={(toIndex) =>
                applyEdit('Move section', (chart) => moveSection(chart, index, toIndex))
              }
            />
          )}
          ListHeaderComponent={
            sections.every(canDuplicate) ? null : (
              <Banner tone="info" message={MEASURE_LIMIT_MESSAGE} />
            )
          }
          ListFooterComponent={
            <AppText variant="metadata" color="textSecondary" style={styles.total}>
              Measures played: {formatPlayedMeasureCount(countPlayedMeasures(content))}
            </AppText>
          }
        />
      ) : (
        <EmptyState
          icon={ListMusic}
          title="No sections yet"
          message={`Pick a name to start one at measure ${selectedMeasureIndex + 1}. The Measure menu has the same names.`}
        >
          <SectionChips />
        </EmptyState>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, padding: spacing.lg },
  total: { paddingTop: spacing.sm, textAlign: 'center' },
});
