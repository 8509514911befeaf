import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Metronome from 'lucide-react-native/icons/metronome';
import { useState, type ReactElement } from 'react';

import { setCue } from '@/src/chart/edits/marks';
import { MAX_CUE_LENGTH } from '@/src/chart/model';
import { getMeasureTimeSig } from '@/src/chart/time-signatures';
import { selectSelectedMeasure, useEditor } from '@/src/context/editor-context';

import { ActionTiles, type TileAction } from './ActionTiles';
import { MarkTextDialog } from './MarkTextDialog';

interface DetailTilesProps {
  leadingActions: readonly TileAction[];
  onOpenTimeSig: () => void;
  onCueChanged: () => void;
}

/** A compact row that ends with the cue and the time signature of the selected measure. */
export function DetailTiles({
  leadingActions,
  onOpenTimeSig,
  onCueChanged,
}: DetailTilesProps): ReactElement {
  const measureIndex = useEditor((state) => state.selectedMeasureIndex);
  const measure = useEditor(selectSelectedMeasure);
  const timeSig = useEditor((state) => getMeasureTimeSig(state.content, measure));
  const applyEdit = useEditor((state) => state.applyEdit);
  const [isTyping, setIsTyping] = useState(false);

  function changeCue(text: string): void {
    applyEdit('Cue', (content) => setCue(content, measureIndex, text));
    onCueChanged();
  }

  const actions: TileAction[] = [
    ...leadingActions,
    { label: 'Cue', icon: MessageSquareText, onPress: () => setIsTyping(true) },
    {
      label: timeSig,
      accessibilityLabel: `Time signature, ${timeSig}`,
      icon: Metronome,
      onPress: onOpenTimeSig,
    },
  ];

  return (
    <>
      <ActionTiles actions={actions} isCompact />
      {isTyping && (
        <MarkTextDialog
          title="Cue"
          label="Text above the measure"
          text={measure.cue}
          maxLength={MAX_CUE_LENGTH}
          onSubmit={changeCue}
          onClose={() => setIsTyping(false)}
        />
      )}
    </>
  );
}
