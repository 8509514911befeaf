import type { ReactElement } from 'react';

import { Sheet } from '@/src/components/controls';

import type { HairpinDraft } from './hairpin-drafts';
import { HairpinForm } from './HairpinForm';
import { ReorderForm } from './ReorderForm';
import { RepeatPanel } from './RepeatPanel';
import { SectionsPanel } from './SectionsPanel';
import { TimeSigPanel } from './TimeSigPanel';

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
      <Sheet isOpen={request?.name === 'sections'} isTall onClose={onClose}>
        <SectionsPanel onClose={onDone} />
      </Sheet>
      <Sheet isOpen={request?.name === 'reorder'} isTall canSwipeToClose={false} onClose={onClose}>
        <ReorderForm onClose={onClose} />
      </Sheet>
    </>
  );
}
