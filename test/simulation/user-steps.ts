import { ApiError } from '@/src/api/api-error';
import type { ChartRecord } from '@/src/storage/chart-record';
import { StorageError } from '@/src/storage/storage-error';
import type { ConflictChoice } from '@/src/sync/conflicts';

import { getAccountState, listRecords, type TestDevice } from '../test-device';
import { EMAILS, type SimulationState, type Step } from './simulation-state';

const CONFLICT_CHOICES: ConflictChoice[] = ['mine', 'theirs', 'both'];
/** Few charts make it likely that two devices edit the same one. */
const MAX_CREATED_CHART_COUNT = 3;

/** Starts `action` without waiting for it, and ignores the errors that the app shows to the user. */
function startAction(action: () => unknown): void {
  new Promise((resolve) => resolve(action())).catch((error) => {
    if (!(error instanceof ApiError || error instanceof StorageError)) throw error;
  });
}

/** A crash during the listing leaves some records unread. */
function listReadRecords(device: TestDevice): ChartRecord[] {
  return listRecords(device).filter(Boolean);
}

function listLocalRecords(device: TestDevice, userId: string): ChartRecord[] {
  return listReadRecords(device).filter((record) => record.ownerId !== userId);
}

export const createChart: Step = ({ oracle }, device) => {
  const userId = getAccountState(device).account?.userId;
  const siblings = listReadRecords(device).filter(({ ownerId }) => ownerId === (userId ?? null));
  if (siblings.length >= MAX_CREATED_CHART_COUNT) return;
  device.repository.createChart(oracle.createContent(device, userId));
};

function openEditor({ editors, random }: SimulationState, device: TestDevice): void {
  editors.get(device)?.unsubscribe();
  editors.delete(device);
  const id = random.pickItem(listReadRecords(device))?.id;
  const lookup = id && device.repository.loadChart(id);
  if (!lookup || lookup.status !== 'loaded') return;
  const unsubscribe = device.repository.subscribeToChart(id, (content) => {
    editors.set(device, { id, content, unsubscribe });
  });
  editors.set(device, { id, content: lookup.content, unsubscribe });
}

export const editChart: Step = (state, device) => {
  const { editors, oracle, random } = state;
  if (!editors.get(device)?.content || random.pickBoolean()) openEditor(state, device);
  const editor = editors.get(device);
  if (!editor?.content) return;
  editor.content = oracle.editContent(device, editor.content);
  device.repository.saveContent(editor.id, editor.content);
};

export const duplicateChart: Step = ({ random }, device) => {
  const record = random.pickItem(listReadRecords(device));
  if (record) device.repository.duplicateChart(record.id);
};

export const deleteChart: Step = ({ oracle, random }, device) => {
  const record = random.pickItem(listReadRecords(device));
  if (!record) return;
  oracle.recordDiscard(record.content);
  device.repository.deleteChart(record.id);
};

export const resolveConflict: Step = ({ oracle, random }, device) => {
  const record = random.pickItem(listReadRecords(device).filter(({ conflict }) => conflict));
  if (!record?.conflict) return;
  const choice = random.pickItem(CONFLICT_CHOICES);
  if (choice === 'mine') oracle.recordDiscard(record.conflict.content, record.content);
  if (choice === 'theirs') oracle.recordDiscard(record.content, record.conflict.content);
  startAction(() => device.service.resolveConflict(record.id, choice));
};

export const syncNow: Step = (_, device) => void device.service.syncNow();

export const signIn: Step = ({ random }, device) => {
  const { account, isSessionExpired } = getAccountState(device);
  if (account && !isSessionExpired) return;
  const email = random.pickItem([EMAILS[0], EMAILS[0], ...EMAILS]);
  startAction(() => device.service.signIn(`dev:${email}`));
};

export const signOut: Step = (_, device) => device.service.signOut();

export const answerUploadOffer: Step = ({ oracle, random }, device) => {
  const { account, hasUploadOffer } = getAccountState(device);
  if (!account || !hasUploadOffer) return;
  const isAccepted = random.pickBoolean();
  for (const { content } of isAccepted ? listLocalRecords(device, account.userId) : []) {
    oracle.recordUploadConsent(content, account.userId);
  }
  startAction(() => device.service.answerUploadOffer(isAccepted));
};

export const backUpChart: Step = ({ oracle, random }, device) => {
  const { account } = getAccountState(device);
  const record = account && random.pickItem(listLocalRecords(device, account.userId));
  if (!record) return;
  oracle.recordUploadConsent(record.content, account.userId);
  startAction(() => device.service.backUpChart(record.id));
};

export const deleteAccount: Step = (_, device) => startAction(device.service.deleteAccount);

export const answerLocalCopies: Step = ({ oracle, random }, device) => {
  const { deletedUserId } = getAccountState(device);
  if (!deletedUserId) return;
  const shouldKeep = random.pickBoolean();
  for (const { ownerId, version, content } of shouldKeep ? [] : listReadRecords(device)) {
    if (ownerId === deletedUserId && version > 0) oracle.recordDiscard(content);
  }
  device.service.answerLocalCopies(shouldKeep);
};
