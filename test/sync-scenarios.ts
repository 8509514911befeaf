import { getSyncBadge } from '@/src/storage/chart-summary';

import { buildChart } from './chart-builders';
import { createFakeServer, type FakeServer, type Fault } from './fake-server';
import { createTestDevice, flushPromises, getAccountState, type TestDevice } from './test-device';

export const EMAIL = 'drummer@example.com';
export const OTHER_EMAIL = 'teacher@example.com';

export async function signIn(device: TestDevice, email = EMAIL): Promise<void> {
  await device.service.signIn(`dev:${email}`);
  await flushPromises();
}

export function createGuestScenario(server = createFakeServer()) {
  return { server, phone: createTestDevice(server, 1), tablet: createTestDevice(server, 2) };
}

/** A phone and a tablet on one account, which both have version 1 of the chart "Original". */
export async function createSyncedScenario(server = createFakeServer()) {
  const { phone, tablet } = createGuestScenario(server);
  await signIn(phone);
  const id = createChart(phone, 'Original');
  await phone.service.syncNow();
  await signIn(tablet);
  phone.connection.requests.length = 0;
  return { server, phone, tablet, id };
}

/** The phone has "Mine" in conflict with the tablet's "Theirs", which is version 2. */
export async function createConflictScenario() {
  const scenario = await createSyncedScenario();
  await editAndSync(scenario.tablet, scenario.id, 'Theirs');
  await editAndSync(scenario.phone, scenario.id, 'Mine');
  return scenario;
}

export function createChart(device: TestDevice, title: string): string {
  return device.repository.createChart(buildChart([{}], { title }));
}

/** Makes an Editor edit, which is not on disk yet. The title identifies the content. */
export function editChart(device: TestDevice, id: string, title: string): void {
  device.repository.saveContent(id, buildChart([{}], { title }));
}

export async function editAndSync(device: TestDevice, id: string, title: string): Promise<void> {
  editChart(device, id, title);
  await device.service.syncNow();
}

/** Runs a sync whose `method` requests have `fault`, until it ends or stalls. */
export async function syncWithFault(
  device: TestDevice,
  method: string,
  fault: Fault,
): Promise<void> {
  device.connection.setFault((request) => (request.method === method ? fault : undefined));
  void device.service.requestSync();
  await flushPromises();
  device.connection.setFault(undefined);
}

export async function resumeExchanges(device: TestDevice): Promise<void> {
  [...device.connection.stalledExchanges].forEach((exchange) => exchange.resume());
  await flushPromises();
}

export async function advanceTime(device: TestDevice, durationMs: number): Promise<void> {
  device.clock.advance(durationMs);
  await flushPromises();
}

/** Returns the Library's rows as sorted "title: badge" strings. */
export function listRows(device: TestDevice): string[] {
  const userId = getAccountState(device).account?.userId;
  const { summaries } = device.repository.records.libraryStore.getState();
  return summaries.map((summary) => `${summary.title}: ${getSyncBadge(summary, userId)}`).sort();
}

export function listRequests(device: TestDevice): string[] {
  return device.connection.requests.map(({ method, path }) => `${method} ${path}`);
}

/** Returns the sorted titles of the account's charts, with "(tombstone)" for a deleted one. */
export function listServerTitles(server: FakeServer, email = EMAIL): string[] {
  return server
    .listCharts(email)
    .map((chart) => ('content' in chart ? chart.content.title : '(tombstone)'))
    .sort();
}
