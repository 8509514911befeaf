import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { setSectionName } from '@/src/chart/edits/marks';
import { MAX_SECTION_LENGTH } from '@/src/chart/model';
import { getNextExerciseName } from '@/src/chart/sections';
import { Chip, ChipGroup } from '@/src/components/controls';
import { selectSelectedMeasure, useEditor } from '@/src/context/editor-context';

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
    <>
      <ChipGroup>{FIRST_ROW_NAMES.map((name) => renderChip(name))}</ChipGroup>
      <ChipGroup>
        {SECOND_ROW_NAMES.map((name) => renderChip(name))}
        {renderChip(exerciseName, 'Exercise')}
        <View style={styles.cell}>
          <Chip
            label={customName ?? 'Other…'}
            isSelected={customName ? true : undefined}
            onPress={() => setIsTyping(true)}
          />
        </View>
      </ChipGroup>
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
    </>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, maxWidth: '100%' },
});
