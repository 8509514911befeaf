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
  onClose: () => void;
}

/** The sheets that the measure menu and the range panel lead to. */
export function ArrangeSheets({ request, onClose }: ArrangeSheetsProps): ReactElement {
  return (
    <>
      <Sheet isOpen={request?.name === 'hairpin'} onClose={onClose}>
        {request?.name === 'hairpin' && (
          <HairpinForm initialDraft={request.draft} onClose={onClose} />
        )}
      </Sheet>
      <Sheet isOpen={request?.name === 'repeat'} onClose={onClose}>
        <RepeatPanel onClose={onClose} />
      </Sheet>
      <Sheet isOpen={request?.name === 'timeSig'} onClose={onClose}>
        <TimeSigPanel onClose={onClose} />
      </Sheet>
      <Sheet isOpen={request?.name === 'sections'} isTall onClose={onClose}>
        <SectionsPanel onClose={onClose} />
      </Sheet>
      <Sheet isOpen={request?.name === 'reorder'} isTall canSwipeToClose={false} onClose={onClose}>
        <ReorderForm onClose={onClose} />
      </Sheet>
    </>
  );
}
