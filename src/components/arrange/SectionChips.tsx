import { useState, type ReactElement } from 'react';

import { setSectionName } from '@/src/chart/edits/marks';
import { MAX_SECTION_LENGTH } from '@/src/chart/model';
import { Chip, ChipGroup } from '@/src/components/controls';
import { selectSelectedMeasure, useEditor } from '@/src/context/editor-context';

import { MarkTextDialog } from './MarkTextDialog';

const SECTION_NAMES = [
  'Intro',
  'Verse',
  'Pre-chorus',
  'Chorus',
  'Bridge',
  'Solo',
  'Break',
  'Outro',
];

interface SectionChipsProps {
  /** Called after the measure has been given a name, but not after its name has been removed. */
  onNamed: () => void;
}

export function SectionChips({ onNamed }: SectionChipsProps): ReactElement {
  const measureIndex = useEditor((state) => state.selectedMeasureIndex);
  const { section } = useEditor(selectSelectedMeasure);
  const applyEdit = useEditor((state) => state.applyEdit);
  const [isTyping, setIsTyping] = useState(false);
  const customName = section && !SECTION_NAMES.includes(section) ? section : undefined;

  function nameSection(name: string): void {
    applyEdit('Name section', (content) => setSectionName(content, measureIndex, name));
    if (name) onNamed();
  }

  return (
    <ChipGroup>
      {SECTION_NAMES.map((name) => (
        <Chip
          key={name}
          label={name}
          isSelected={name === section}
          onPress={() => nameSection(name === section ? '' : name)}
        />
      ))}
      {customName && <Chip label={customName} isSelected onPress={() => nameSection('')} />}
      <Chip label={customName ? 'Rename…' : 'Other…'} onPress={() => setIsTyping(true)} />
      {isTyping && (
        <MarkTextDialog
          title="Section"
          label="Section name"
          text={section}
          maxLength={MAX_SECTION_LENGTH}
          onSubmit={nameSection}
          onClose={() => setIsTyping(false)}
        />
      )}
    </ChipGroup>
  );
}
