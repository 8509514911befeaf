import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { setSectionName } from '@/src/chart/edits/marks';
import { MAX_SECTION_LENGTH } from '@/src/chart/model';
import { getNextExerciseName } from '@/src/chart/sections';
import { Chip } from '@/src/components/controls';
import { selectSelectedMeasure, useEditor } from '@/src/context/editor-context';
import { spacing } from '@/src/theme';

import { MarkTextDialog } from './MarkTextDialog';

const FIRST_ROW_NAMES = ['Intro', 'Verse', 'Chorus', 'Bridge', 'Solo'];
const SECOND_ROW_NAMES = ['Outro', 'Pre-chorus'];

interface SectionChipsProps {
  /** Called after the measure has been given a name, but not after its name has been removed. */
  onNamed?: () => void;
}

/** Starts a section at the selected measure. A tap on the selected name removes it. */
export function SectionChips({ onNamed }: SectionChipsProps): ReactElement {
  const measureIndex = useEditor((state) => state.selectedMeasureIndex);
  const exerciseName = useEditor((state) => getNextExerciseName(state.content, measureIndex));
  const { section } = useEditor(selectSelectedMeasure);
  const applyEdit = useEditor((state) => state.applyEdit);
  const [isTyping, setIsTyping] = useState(false);

  function nameSection(name: string): void {
    applyEdit('Name section', (content) => setSectionName(content, measureIndex, name));
    if (name) onNamed?.();
  }

  function renderChip(name: string, label: string = name): ReactElement {
    return (
      <View key={label} style={styles.cell}>
        <Chip
          label={label}
          isSelected={name === section}
          onPress={() => nameSection(name === section ? '' : name)}
        />
      </View>
    );
  }

  const presetNames = [...FIRST_ROW_NAMES, ...SECOND_ROW_NAMES, exerciseName];
  const customName = section && !presetNames.includes(section) ? section : undefined;

  return (
    <View style={styles.rows}>
      <View style={styles.row}>{FIRST_ROW_NAMES.map((name) => renderChip(name))}</View>
      <View style={styles.row}>
        {SECOND_ROW_NAMES.map((name) => renderChip(name))}
        {renderChip(exerciseName, 'Exercise')}
        <View style={styles.cell}>
          <Chip
            label={customName ?? 'Other…'}
            isSelected={customName ? true : undefined}
            onPress={() => setIsTyping(true)}
          />
        </View>
      </View>
      {isTyping && (
        <MarkTextDialog
          title="Section name"
          label="Song part or exercise title"
          text={section}
          maxLength={MAX_SECTION_LENGTH}
          onSubmit={nameSection}
          onClose={() => setIsTyping(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.xs },
  // With the usual gap between chips, a row would not fit a phone that is 360 points wide.
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
