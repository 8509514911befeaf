import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Copy from 'lucide-react-native/icons/copy';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Eraser from 'lucide-react-native/icons/eraser';
import SquarePlus from 'lucide-react-native/icons/square-plus';
import Trash2 from 'lucide-react-native/icons/trash-2';

import {
  canDeleteMeasures,
  clearMeasures,
  deleteMeasures,
  getWriteRange,
  insertEmptyMeasures,
} from '@/src/chart/edits/arrangement';
import { copyMeasures, type MeasureClip } from '@/src/chart/edits/clips';
import {
  canPasteMeasures,
  canPasteOverRange,
  duplicateMeasures,
  pasteMeasures,
  pasteOverRange,
} from '@/src/chart/edits/paste';
import type { Edit } from '@/src/chart/edits/update';
import { getRangeLength } from '@/src/chart/measure-range';
import { canAddMeasures } from '@/src/chart/measures';
import { formatCount } from '@/src/chart/text';
import { useToast } from '@/src/components/controls';
import { useClipboard } from '@/src/context/clipboard-context';
import { useEditor, useSelectedRange } from '@/src/context/editor-context';
import { useServices } from '@/src/context/services-context';

import type { TileAction } from './ActionTiles';
import { MEASURE_LIMIT_MESSAGE } from './messages';

const NO_CLIP_MESSAGE = 'Copy some measures first.';
const LAST_MEASURE_MESSAGE = 'A chart needs at least one measure.';

type ActionName = 'duplicate' | 'insert' | 'copy' | 'paste' | 'pasteOver' | 'clear' | 'delete';

/** Returns the actions on the selected measures. Each calls `onDone` after it has run. */
export function useMeasureActions(onDone: () => void): Record<ActionName, TileAction> {
  const content = useEditor((state) => state.content);
  const applyEdit = useEditor((state) => state.applyEdit);
  const range = useSelectedRange();
  const { createId } = useServices();
  const { clip, setClip } = useClipboard();
  const showToast = useToast();
  const { startIndex, endIndex } = range;
  const rangeLength = getRangeLength(range);

  function runEdit(label: string, selectedMeasureIndex: number, edit: Edit): void {
    applyEdit(label, edit, { selectedMeasureIndex });
    onDone();
  }

  function copyRange(): void {
    setClip(copyMeasures(content, range));
    showToast(`Copied ${formatCount(rangeLength, 'measure')}.`);
    onDone();
  }

  function pasteClip(pasted: MeasureClip): void {
    const lastIndex = getWriteRange(content, endIndex, pasted.patterns.length).endIndex;
    runEdit('Paste', lastIndex, (chart) => pasteMeasures(chart, endIndex, pasted, createId));
  }

  function pasteClipOverRange(pasted: MeasureClip): void {
    const lastIndex = Math.max(endIndex, startIndex + pasted.patterns.length - 1);
    runEdit('Paste', lastIndex, (chart) => pasteOverRange(chart, range, pasted, createId));
  }

  const paste = { label: 'Paste', icon: ClipboardPaste };
  return {
    duplicate: {
      label: 'Duplicate',
      icon: CopyPlus,
      disabledReason: getLimitReason(canAddMeasures(content, rangeLength)),
      onPress: () =>
        runEdit('Duplicate', endIndex + rangeLength, (chart) =>
          duplicateMeasures(chart, range, createId),
        ),
    },
    insert: {
      label: 'Insert',
      icon: SquarePlus,
      disabledReason: getLimitReason(canAddMeasures(content, 1)),
      onPress: () =>
        runEdit('Insert', endIndex + 1, (chart) =>
          insertEmptyMeasures(chart, endIndex + 1, 1, createId),
        ),
    },
    copy: { label: 'Copy', icon: Copy, onPress: copyRange },
    paste: {
      ...paste,
      disabledReason: clip
        ? getLimitReason(canPasteMeasures(content, endIndex, clip))
        : NO_CLIP_MESSAGE,
      onPress: () => clip && pasteClip(clip),
    },
    pasteOver: {
      ...paste,
      disabledReason: clip
        ? getLimitReason(canPasteOverRange(content, range, clip))
        : NO_CLIP_MESSAGE,
      onPress: () => clip && pasteClipOverRange(clip),
    },
    clear: {
      label: 'Clear',
      icon: Eraser,
      onPress: () => runEdit('Clear', startIndex, (chart) => clearMeasures(chart, range)),
    },
    delete: {
      label: 'Delete',
      icon: Trash2,
      isDestructive: true,
      disabledReason: canDeleteMeasures(content, range) ? undefined : LAST_MEASURE_MESSAGE,
      onPress: () => runEdit('Delete', startIndex, (chart) => deleteMeasures(chart, range)),
    },
  };
}

function getLimitReason(isWithinLimit: boolean): string | undefined {
  return isWithinLimit ? undefined : MEASURE_LIMIT_MESSAGE;
}
