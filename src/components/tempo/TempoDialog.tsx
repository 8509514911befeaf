import type { ReactElement } from 'react';

import { PromptDialog } from '@/src/components/controls';

import { TapTempoButton } from './TapTempoButton';
import { bpmTextSchema } from './tempo-input';

interface TempoDialogProps {
  bpm: number;
  onChange: (bpm: number) => void;
  onClose: () => void;
}

export function TempoDialog({ bpm, onChange, onClose }: TempoDialogProps): ReactElement {
  return (
    <PromptDialog
      title="Tempo"
      label="Beats per minute"
      confirmLabel="Set tempo"
      initialText={String(bpm)}
      schema={bpmTextSchema}
      inputMode="numeric"
      renderAccessory={(setText) => (
        <TapTempoButton onChange={(tappedBpm) => setText(String(tappedBpm))} />
      )}
      onSubmit={onChange}
      onClose={onClose}
    />
  );
}
