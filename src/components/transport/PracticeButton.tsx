import Gauge from 'lucide-react-native/icons/gauge';
import { useState, type ReactElement } from 'react';

import { IconButton } from '@/src/components/controls';
import { PracticeSheet } from '@/src/components/practice/PracticeSheet';

export function PracticeButton(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Gauge} label="Practice" onPress={() => setIsOpen(true)} />
      <PracticeSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
