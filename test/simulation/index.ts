import assert from 'node:assert/strict';

import { sortBy } from 'es-toolkit';

import type { StoredChart } from '@/src/api/generated/types.gen';

import { flushPromises, getAccountState, listRecords, type TestDevice } from '../test-device';
import * as environment from './environment-steps';
import {
  createSimulationState,
  EMAILS,
  type SimulationState,
  type Step,
  type WrapServer,
} from './simulation-state';
import * as user from './user-steps';

const STEP_COUNT = 200;
/** Each round can turn the conflict choices of the previous one into new uploads. */
const SYNC_ROUND_COUNT = 3;

const STEP_WEIGHTS: [Step, number][] = [
  [user.createChart, 16],
  [user.editChart, 70],
  [user.duplicateChart, 2],
  [user.deleteChart, 8],
  [user.resolveConflict, 24],
  [user.syncNow, 50],
  [user.signIn, 40],
  [user.signOut, 6],
  [user.answerUploadOffer, 20],
  [user.backUpChart, 4],
  [user.deleteAccount, 1],
  [user.answerLocalCopies, 16],
  [environment.changeNetworkQuality, 8],
  [environment.resumeExchange, 50],
  [environment.timeOutExchange, 20],
  [environment.advanceTime, 40],
  [environment.setWrongClock, 4],
  [environment.changeFreeSpace, 16],
  [environment.scheduleCrash, 8],
  [environment.restartApp, 8],
  [environment.expireTokens, 6],
  [environment.revokeSessions, 1],
  [environment.backUpServer, 4],
  [environment.restoreServer, 1],
];

const STEPS = STEP_WEIGHTS.flatMap(([step, weight]) => Array<Step>(weight).fill(step));

/**
 * Runs random user actions and faults on three devices and two accounts, then removes the faults.
 * Rejects unless the devices converge, no edit is lost and no chart reaches an account unasked.
 */
export async function runSimulation(seed: number, wrapServer?: WrapServer): Promise<void> {
  const state = createSimulationState(seed, wrapServer);
  await runRandomSteps(state);
  await removeFaults(state);
  // A sign-in pulls everything again, which would hide a wrong cursor, so the sessions go first.
  await verifyConvergence(state, (device) => getAccountState(device).account?.email ?? EMAILS[0]);
  for (const email of EMAILS) await verifyConvergence(state, () => email);

  for (const device of state.devices) await device.restart();
  const contents = state.devices.flatMap(listRecords).map((record) => record.content);
  assert.deepEqual({ lostEdits: state.oracle.listLostEdits(contents) }, { lostEdits: [] });
  assert.deepEqual({ unaskedUploads: state.unaskedUploads }, { unaskedUploads: [] });
}

async function runRandomSteps(state: SimulationState): Promise<void> {
  const { random, devices } = state;
  for (const device of devices) {
    if (random.pickBoolean()) user.createChart(state, device);
    user.signIn(state, device);
    await flushPromises();
    environment.changeNetworkQuality(state, device);
  }
  environment.backUpServer(state, devices[0]);

  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    const device = random.pickItem(devices);
    await random.pickItem(STEPS)(state, device);
    await flushPromises();
    if (!device.isRunning()) await environment.restartApp(state, device);
  }
}

async function removeFaults({ devices }: SimulationState): Promise<void> {
  for (const { fileStore, connection } of devices) {
    fileStore.setFault(undefined);
    fileStore.setDiskFull(false);
    connection.setFault(undefined);
    [...connection.stalledExchanges].forEach((exchange) => exchange.resume());
    await flushPromises();
  }
}

async function verifyConvergence(
  { devices, server }: SimulationState,
  getEmail: (device: TestDevice) => string,
): Promise<void> {
  for (const device of devices) await ensureSignedIn(device, getEmail(device));
  for (let round = 0; round < SYNC_ROUND_COUNT; round += 1) {
    for (const device of devices) await syncAndKeepBoth(device);
  }
  for (const device of devices) {
    const { userId, email } = getAccountState(device).account!;
    const deviceCharts = listRecords(device).filter((record) => record.ownerId === userId);
    const serverCharts = server.listCharts(email).filter((chart) => 'content' in chart);
    assert.deepEqual(
      { convergedCharts: describeCharts(deviceCharts) },
      { convergedCharts: describeCharts(serverCharts) },
    );
  }
}

async function ensureSignedIn(device: TestDevice, email: string): Promise<void> {
  await device.service.syncNow();
  const { account, isSessionExpired } = getAccountState(device);
  if (account?.email === email && !isSessionExpired) return;
  device.service.signOut();
  await device.service.signIn(`dev:${email}`);
  await device.service.answerUploadOffer(false);
  await flushPromises();
}

async function syncAndKeepBoth(device: TestDevice): Promise<void> {
  await device.service.syncNow();
  for (const { id, conflict } of listRecords(device)) {
    if (conflict) device.service.resolveConflict(id, 'both');
  }
  await flushPromises();
}

function describeCharts(
  charts: (Pick<StoredChart, 'id' | 'version' | 'content'> & { syncState?: string })[],
): string[] {
  return sortBy(charts, ['id']).map(
    ({ id, version, syncState = 'synced', content }) =>
      `${id} v${version} ${syncState}: ${content.measureOrder.join(' ')}`,
  );
}
