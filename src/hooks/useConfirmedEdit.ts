import { countRemovedNotes } from '@/src/chart/edits/grid';
import type { Edit } from '@/src/chart/edits/update';
import { formatCount } from '@/src/chart/text';
import { useConfirm } from '@/src/components/controls';
import { useEditorStore } from '@/src/context/editor-context';

type ApplyConfirmedEdit = (label: string, edit: Edit) => Promise<boolean>;

/**
 * Returns a function that applies a change of grid or time signature, after a confirmation titled
 * "`label`?" if it removes notes. It resolves to whether the edit was applied.
 */
export function useConfirmedEdit(): ApplyConfirmedEdit {
  const store = useEditorStore();
  const confirm = useConfirm();

  return async (label, edit) => {
    const { content, applyEdit } = store.getState();
    const edited = edit(content);
    const removedCount = countRemovedNotes(content, edited);
    if (removedCount > 0) {
      const isConfirmed = await confirm({
        title: `${label}?`,
        message: `${formatCount(removedCount, 'note')} will be removed.`,
        confirmLabel: 'Change',
        isDestructive: true,
      });
      // Sync can replace the content while the dialog is open.
      if (!isConfirmed || store.getState().content !== content) return false;
    }
    applyEdit(label, () => edited);
    return true;
  };
}
