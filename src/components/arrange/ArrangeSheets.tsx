import type { ReactElement } from 'react';

import { Sheet } from '@/src/components/controls';
import { useEditor } from '@/src/context/editor-context';

import type { HairpinDraft } from './hairpin-drafts';
import { HairpinForm } from './HairpinForm';
import { ReorderForm } from './ReorderForm';
import { REORDER_ROW_HEIGHT } from './ReorderRow';
import { RepeatPanel } from './RepeatPanel';
import { SectionsPanel } from './SectionsPanel';
import { TimeSigPanel } from './TimeSigPanel';

/** Fits the nine sections of a typical song. A height that grew would move rows under a finger. */
const SECTIONS_HEIGHT = 760;
/** The header, and the padding under the last row. */
const REORDER_FRAME_HEIGHT = 64;

export type SheetRequest =
  | { name: 'reorder' | 'repeat' | 'sections' | 'timeSig' }
  | { name: 'hairpin'; draft: HairpinDraft };

interface ArrangeSheetsProps {
  request: SheetRequest | null;
  /** Called when a sheet is cancelled or dismissed. */
  onClose: () => void;
  /** Called when a sheet is confirmed. */
  onDone?: () => void;
}

/** The sheets that the measure menu and the range panel lead to. */
export function ArrangeSheets({
  request,
  onClose,
  onDone = onClose,
}: ArrangeSheetsProps): ReactElement {
  const measureCount = useEditor((state) => state.content.measureOrder.length);

  return (
    <>
      <Sheet isOpen={request?.name === 'hairpin'} onClose={onClose}>
        {request?.name === 'hairpin' && (
          <HairpinForm initialDraft={request.draft} onCancel={onClose} onDone={onDone} />
        )}
      </Sheet>
      <Sheet isOpen={request?.name === 'repeat'} onClose={onClose}>
        <RepeatPanel onClose={onDone} />
      </Sheet>
      <Sheet isOpen={request?.name === 'timeSig'} onClose={onClose}>
        <TimeSigPanel onClose={onDone} />
      </Sheet>
      <Sheet
        isOpen={request?.name === 'sections'}
        isTall
        preferredHeight={SECTIONS_HEIGHT}
        onClose={onClose}
      >
        <SectionsPanel onClose={onDone} />
      </Sheet>
      <Sheet
        isOpen={request?.name === 'reorder'}
        isTall
        preferredHeight={REORDER_FRAME_HEIGHT + measureCount * REORDER_ROW_HEIGHT}
        canSwipeToClose={false}
        onClose={onClose}
      >
        <ReorderForm onClose={onClose} />
      </Sheet>
    </>
  );
}
