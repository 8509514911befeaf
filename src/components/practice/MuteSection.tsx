import { xor } from 'es-toolkit';
import type { ReactElement } from 'react';

import { PIECE_ORDER, PIECES } from '@/src/chart/kit';
import { Chip, ChipGroup, Section } from '@/src/components/controls';
import { usePracticeSettings } from '@/src/hooks/usePracticeSettings';

export function MuteSection(): ReactElement {
  const [{ mutedPieces }, updateSettings] = usePracticeSettings();

  return (
    <Section label="Mute">
      <ChipGroup>
        {PIECE_ORDER.map((piece) => (
          <Chip
            key={piece}
            label={PIECES[piece].name}
            accessibilityLabel={`Mute ${PIECES[piece].name}`}
            selectionRole="checkbox"
            isSelected={mutedPieces.includes(piece)}
            onPress={() => updateSettings({ mutedPieces: xor(mutedPieces, [piece]) })}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}
