import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactElement } from 'react';

import { clearBeat } from '@/src/chart/edits/notes';
import { supportsTuplets } from '@/src/chart/time-signatures';
import { AppText, Button } from '@/src/components/controls';

import { useShownMeasure, useShownSlotGrid } from '../state/grid-context';
import { BeatGridSection } from './BeatGridSection';
import { useMenuEdit } from './useMenuEdit';

interface BeatMenuProps {
  beatIndex: number;
}

export function BeatMenu({ beatIndex }: BeatMenuProps): ReactElement {
  const { timeSig, slots } = useShownSlotGrid();
  const { notes, stickings = [] } = useShownMeasure((measure) => measure);
  const applyMenuEdit = useMenuEdit();
  const isUsed = [...notes, ...stickings].some(({ slot }) => slots[slot].beatIndex === beatIndex);

  return (
    <>
      {supportsTuplets(timeSig) ? (
        <>
          <BeatGridSection beat={beatIndex} />
          <BeatGridSection beat="all" />
        </>
      ) : (
        <AppText variant="description" color="textSecondary">
          Triplets divide a quarter-note beat, so a {timeSig} measure has none.
        </AppText>
      )}
      <Button
        label="Clear beat"
        icon={Eraser}
        variant="secondary"
        isDisabled={!isUsed}
        onPress={() =>
          applyMenuEdit('Clear beat', (content, index) => clearBeat(content, index, beatIndex))
        }
      />
    </>
  );
}
