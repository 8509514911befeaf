import { createContext, useState, type PropsWithChildren, type ReactElement } from 'react';

import type { MeasureClip } from '@/src/chart/edits/clips';
import { useRequiredContext } from '@/src/hooks/useRequiredContext';

interface Clipboard {
  clip: MeasureClip | null;
  setClip: (clip: MeasureClip) => void;
}

const ClipboardContext = createContext<Clipboard | null>(null);

/** Holds the copied measures for as long as the app runs, so that they paste into any chart. */
export function ClipboardProvider({ children }: PropsWithChildren): ReactElement {
  const [clip, setClip] = useState<MeasureClip | null>(null);
  return <ClipboardContext value={{ clip, setClip }}>{children}</ClipboardContext>;
}

export function useClipboard(): Clipboard {
  return useRequiredContext(ClipboardContext, 'ClipboardProvider');
}
