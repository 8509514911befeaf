import type { Fault } from '../fake-server';
import type { Step } from './simulation-state';

const SAVE_DEADLINE_MS = 500;
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

const NETWORK_FAULTS: Fault[] = [
  'lostRequest',
  'lostResponse',
  'lostResponse',
  'stalledRequest',
  'stalledRequest',
  'stalledResponse',
  'stalledResponse',
  { status: 429 },
  { status: 500 },
];

/** Makes all requests, or only the writes, fail with a probability from 0 to 3/4. */
export const changeNetworkQuality: Step = ({ random }, device) => {
  const faultQuarters = random.pickInteger(4);
  const sparesReads = random.pickBoolean();
  device.connection.setFault(({ method }) => {
    const isSpared = (sparesReads && method === 'GET') || random.pickInteger(4) >= faultQuarters;
    return isSpared ? undefined : random.pickItem(NETWORK_FAULTS);
  });
};

export const resumeExchange: Step = ({ random }, device) =>
  random.pickItem(device.connection.stalledExchanges)?.resume();

export const timeOutExchange: Step = ({ random }, device) =>
  random.pickItem(device.connection.stalledExchanges)?.timeOut();

export const advanceTime: Step = ({ oracle, random }, device) => {
  device.clock.advance(random.pickItem([SAVE_DEADLINE_MS, 5000, 60_000]));
  const { saveFailure } = device.repository.records.libraryStore.getState();
  if (device.isRunning() && !saveFailure) oracle.recordSave(device);
};

export const setWrongClock: Step = ({ random }, device) =>
  device.clock.setOffset(random.pickItem([-YEAR_MS, -60_000, 60_000, YEAR_MS]));

export const changeFreeSpace: Step = ({ random }, device) =>
  device.fileStore.setDiskFull(random.pickInteger(4) === 0);

/** Kills the app in the middle of one of its next file operations. */
export const scheduleCrash: Step = ({ random }, device) => {
  let remainingCount = 1 + random.pickInteger(12);
  device.fileStore.setFault((operation) => {
    if (operation === 'read' || operation === 'list') return false;
    remainingCount -= 1;
    if (remainingCount === 0) device.kill();
    return remainingCount === 0;
  });
};

export const restartApp: Step = ({ editors, oracle }, device) => {
  oracle.recordCrash(device);
  editors.get(device)?.unsubscribe();
  editors.delete(device);
  device.fileStore.setFault(undefined);
  return device.restart();
};

export const expireTokens: Step = ({ server }) => server.expireTokens();

export const revokeSessions: Step = ({ server }) => server.revokeSessions();

export const backUpServer: Step = (state) => {
  state.serverBackup = state.server.createBackup();
};

export const restoreServer: Step = ({ server, serverBackup }) => server.restoreBackup(serverBackup);
