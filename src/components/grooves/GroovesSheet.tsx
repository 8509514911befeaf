import { useState, type ReactElement } from 'react';

import { EditSheetHeader } from '@/src/components/arrange/EditSheetHeader';
import { Sheet } from '@/src/components/controls';
import { AudioFailureBanner } from '@/src/components/transport';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';

import { DEFAULT_INSERT_OPTIONS, type InsertOptions } from './insert-options';
import { InsertControls } from './InsertControls';
import { PatternList } from './PatternList';

interface GroovesSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/** The built-in collection. Its tab, filters and length are kept from one opening to the next. */
export function GroovesSheet({ isOpen, onClose }: GroovesSheetProps): ReactElement {
  const [options, setOptions] = useState(DEFAULT_INSERT_OPTIONS);
  const { isLandscape, isTablet } = useScreenLayout();
  const areControlsPinned = isTablet || !isLandscape;

  function changeOptions(changes: Partial<InsertOptions>): void {
    setOptions({ ...options, ...changes });
  }

  function handleInserted(): void {
    // A fill ends a section, and the next section starts with a groove.
    if (options.collectionName === 'Fills') changeOptions({ collectionName: 'Grooves' });
    onClose();
  }

  const controls = <InsertControls options={options} onChange={changeOptions} />;
  return (
    <Sheet isOpen={isOpen} onClose={onClose} isTall>
      <EditSheetHeader title="Grooves" onClose={onClose} />
      {areControlsPinned && controls}
      <AudioFailureBanner />
      <PatternList
        key={options.collectionName}
        options={options}
        onChange={changeOptions}
        onInserted={handleInserted}
        controls={!areControlsPinned && controls}
      />
    </Sheet>
  );
}
