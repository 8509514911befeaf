import { difference } from 'es-toolkit';

import type { ChartContent } from '@/src/chart/model';

import { buildChart } from '../chart-builders';
import type { TestDevice } from '../test-device';

/**
 * Tracks, from the user's actions alone, which edits must survive and which accounts may receive
 * them. An edit appends a measure with a unique id, so `measureOrder` lists the edits of a chart.
 */
export function createEditOracle() {
  const allowedUserIdsByEdit = new Map<string, Set<string>>();
  /** Edits within the autosave deadline, which a crash of their device may lose. */
  const deviceByUnsavedEdit = new Map<string, TestDevice>();
  const requiredEdits = new Set<string>();

  function addEdit(device: TestDevice, previousEdits: string[], userIds: Iterable<string>) {
    const edit = `edit-${allowedUserIdsByEdit.size}`;
    allowedUserIdsByEdit.set(edit, new Set(userIds));
    deviceByUnsavedEdit.set(edit, device);
    requiredEdits.add(edit);
    return buildChart([...previousEdits, edit].map((id) => ({ id })));
  }

  function takeUnsavedEdits(device: TestDevice) {
    const edits = [...deviceByUnsavedEdit.keys()].filter(
      (edit) => deviceByUnsavedEdit.get(edit) === device,
    );
    edits.forEach((edit) => deviceByUnsavedEdit.delete(edit));
    return edits;
  }

  return {
    createContent: (device: TestDevice, userId: string | undefined) =>
      addEdit(device, [], userId ? [userId] : []),

    editContent: (device: TestDevice, { measureOrder }: ChartContent) =>
      addEdit(device, measureOrder, allowedUserIdsByEdit.get(measureOrder.at(-1)!)!),

    recordSave: (device: TestDevice) => void takeUnsavedEdits(device),

    recordCrash: (device: TestDevice) =>
      takeUnsavedEdits(device).forEach((edit) => requiredEdits.delete(edit)),

    /** The user chose to drop `discarded`, in favour of `kept` if given. */
    recordDiscard(discarded: ChartContent | null, kept?: ChartContent | null) {
      const edits = difference(discarded?.measureOrder ?? [], kept?.measureOrder ?? []);
      edits.forEach((edit) => requiredEdits.delete(edit));
    },

    recordUploadConsent: ({ measureOrder }: ChartContent, userId: string) =>
      measureOrder.forEach((edit) => allowedUserIdsByEdit.get(edit)!.add(userId)),

    isUploadAllowed: ({ measureOrder }: ChartContent, userId: string) =>
      measureOrder.every((edit) => allowedUserIdsByEdit.get(edit)!.has(userId)),

    listLostEdits: (remainingContents: ChartContent[]) =>
      difference(
        [...requiredEdits],
        remainingContents.flatMap((content) => content.measureOrder),
      ),
  };
}

export type EditOracle = ReturnType<typeof createEditOracle>;
