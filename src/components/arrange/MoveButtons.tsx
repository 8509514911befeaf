import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';

import { IconButton } from '@/src/components/controls';

interface MoveButtonsProps {
  /** Completes the labels "Move … up" and "Move … down". */
  itemName: string;
  index: number;
  itemCount: number;
  onMove: (toIndex: number) => void;
}

export function MoveButtons({
  itemName,
  index,
  itemCount,
  onMove,
}: MoveButtonsProps): ReactElement {
  return (
    <>
      <IconButton
        icon={ChevronUp}
        color="text"
        label={`Move ${itemName} up`}
        isDisabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon={ChevronDown}
        color="text"
        label={`Move ${itemName} down`}
        isDisabled={index === itemCount - 1}
        onPress={() => onMove(index + 1)}
      />
    </>
  );
}
