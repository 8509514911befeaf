import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Metronome from 'lucide-react-native/icons/metronome';
import { useState, type ReactElement } from 'react';

import { setCue } from '@/src/chart/edits/marks';
import { MAX_CUE_LENGTH } from '@/src/chart/model';
import { getMeasureTimeSig } from '@/src/chart/time-signatures';
import { AppText, Card, Row } from '@/src/components/controls';
import { selectSelectedMeasure, useEditor } from '@/src/context/editor-context';

import { MarkTextDialog } from './MarkTextDialog';

interface DetailsCardProps {
  onOpenTimeSig: () => void;
}

/** The cue and the time signature of the selected measure. */
export function DetailsCard({ onOpenTimeSig }: DetailsCardProps): ReactElement {
  const measureIndex = useEditor((state) => state.selectedMeasureIndex);
  const measure = useEditor(selectSelectedMeasure);
  const timeSig = useEditor((state) => getMeasureTimeSig(state.content, measure));
  const applyEdit = useEditor((state) => state.applyEdit);
  const [isTyping, setIsTyping] = useState(false);

  return (
    <>
      <Card>
        <Row
          icon={MessageSquareText}
          label={measure.cue ? 'Edit cue' : 'Add cue'}
          description={measure.cue}
          hasChevron
          onPress={() => setIsTyping(true)}
        />
        <Row
          icon={Metronome}
          label="Time signature"
          trailing={
            <AppText variant="value" color="accent">
              {timeSig}
            </AppText>
          }
          hasChevron
          onPress={onOpenTimeSig}
        />
      </Card>
      {isTyping && (
        <MarkTextDialog
          title="Cue"
          label="Text above the measure"
          text={measure.cue}
          maxLength={MAX_CUE_LENGTH}
          onSubmit={(text) => applyEdit('Cue', (content) => setCue(content, measureIndex, text))}
          onClose={() => setIsTyping(false)}
        />
      )}
    </>
  );
}
