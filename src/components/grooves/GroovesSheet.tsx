import { useState, type ReactElement } from 'react';

import { EditSheetHeader } from '@/src/components/arrange/EditSheetHeader';
import { Sheet } from '@/src/components/controls';
import { AudioFailureBanner } from '@/src/components/transport';

import { DEFAULT_INSERT_OPTIONS, type InsertOptions } from './insert-options';
import { InsertControls } from './InsertControls';
import { PatternList } from './PatternList';

interface GroovesSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/** The built-in collection. Its tab and length are kept from one opening to the next. */
export function GroovesSheet({ isOpen, onClose }: GroovesSheetProps): ReactElement {
  const [options, setOptions] = useState(DEFAULT_INSERT_OPTIONS);

  function changeOptions(changes: Partial<InsertOptions>): void {
    setOptions({ ...options, ...changes });
  }

  function handleInserted(): void {
    // A fill ends a section, and the next section starts with a groove.
    if (options.collectionName === 'Fills') changeOptions({ collectionName: 'Grooves' });
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} isTall>
      <EditSheetHeader title="Grooves" onClose={onClose} />
      <InsertControls options={options} onChange={changeOptions} />
      <AudioFailureBanner />
      <PatternList
        key={options.collectionName}
        options={options}
        onChange={changeOptions}
        onInserted={handleInserted}
      />
    </Sheet>
  );
}
