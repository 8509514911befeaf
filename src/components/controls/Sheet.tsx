import { useEffect, useState, type ReactNode } from 'react';

import { durationsMs } from '@/src/theme';

import { Overlay } from './OverlayHost';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

interface Presentation {
  /** Increments on each opening, so that the content always starts with fresh state. */
  key: number;
  isOpen: boolean;
  /** The children as of the last open render, or null once the sheet has animated out. */
  content: ReactNode;
}

/**
 * A bottom sheet, mounted only while it is open or animating out. It is built on BottomSheet
 * because BottomSheetModal stops presenting after a dismissal that races its opening.
 */
export function Sheet({ children, ...panelProps }: SheetPanelProps): ReactNode {
  const { isOpen, onClose } = panelProps;
  const [presentation, setPresentation] = useState<Presentation>({
    key: 0,
    isOpen: false,
    content: null,
  });

  if (isOpen !== presentation.isOpen) {
    setPresentation({ ...presentation, isOpen, key: presentation.key + Number(isOpen) });
  } else if (isOpen && children !== presentation.content) {
    setPresentation({ ...presentation, content: children });
  }

  const isAnimatingOut = !isOpen && presentation.content !== null;
  useEffect(() => {
    if (!isAnimatingOut) return undefined;
    const timeout = setTimeout(
      () => setPresentation((current) => ({ ...current, content: null })),
      durationsMs.sheet,
    );
    return () => clearTimeout(timeout);
  }, [isAnimatingOut]);

  if (!isOpen && !isAnimatingOut) return null;
  return (
    <Overlay key={presentation.key} isOpen={isOpen} onClose={onClose}>
      <SheetPanel {...panelProps}>{presentation.content}</SheetPanel>
    </Overlay>
  );
}
