import type { ReactElement } from 'react';

import { SheetAction, SheetHeader } from '@/src/components/controls';

import { HistoryButtons } from './HistoryButtons';

interface EditSheetHeaderProps {
  title: string;
  onClose: () => void;
}

/** The header of a sheet that edits immediately: Undo, Redo, the title and Done. */
export function EditSheetHeader({ title, onClose }: EditSheetHeaderProps): ReactElement {
  return (
    <SheetHeader
      title={title}
      leading={<HistoryButtons />}
      trailing={<SheetAction label="Done" isPrimary onPress={onClose} />}
    />
  );
}
