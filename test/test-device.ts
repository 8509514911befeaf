import { setImmediate } from 'node:timers/promises';

import { mapValues, pick } from 'es-toolkit';

import type { SecretStore } from '@/src/services/secret-store';
import type { ChartRecord } from '@/src/storage/chart-record';
import { createChartRepository, type ChartRepository } from '@/src/storage/chart-repository';
import type { AccountState } from '@/src/sync/account-store';
import { createSyncService, type SyncService } from '@/src/sync/sync-service';

import { createIdSequence } from './chart-builders';
import { createFakeClock, type FakeClock } from './fake-clock';
import { createFakeSecretStore } from './fake-secret-store';
import { createFakeConnection, type FakeConnection, type FakeServer } from './fake-server';
import { createMemoryFileStore, type MemoryFileStore } from './memory-file-store';

const FILE_MUTATORS = ['writeFile', 'moveFile', 'deleteFile'] as const;

interface AppProcess {
  repository: ChartRepository;
  service: SyncService;
  isRunning(): boolean;
  /** Stops the app without warning: from then on it changes no file and sends no request. */
  kill(): void;
}

/** The real repository and sync service on a fake disk, keychain, clock and network. */
export interface TestDevice extends AppProcess {
  fileStore: MemoryFileStore;
  secretStore: SecretStore;
  clock: FakeClock;
  connection: FakeConnection;
  /** Kills the app and launches it again. */
  restart(): Promise<void>;
}

/** Resolves once every promise that does not wait for a timer or a stalled request has settled. */
export async function flushPromises(): Promise<void> {
  await setImmediate();
}

/** `deviceNumber` keeps the ids of different devices apart. */
export function createTestDevice(server: FakeServer, deviceNumber: number): TestDevice {
  const fileStore = createMemoryFileStore();
  const secretStore = createFakeSecretStore();
  const clock = createFakeClock();
  const connection = createFakeConnection(server);
  const createId = createIdSequence(deviceNumber);

  function launchApp(): AppProcess {
    let isKilled = false;
    const isRunning = () => !isKilled;
    const resources = {
      fileStore: { ...fileStore, ...guardMethods(pick(fileStore, FILE_MUTATORS), isRunning) },
      secretStore: guardMethods(secretStore, isRunning),
      createId,
      clock: {
        ...clock,
        startTimer: (callback: () => void, delayMs: number) =>
          clock.startTimer(() => isRunning() && callback(), delayMs),
      },
    };
    const { httpAdapter } = guardMethods({ httpAdapter: connection.adapter }, isRunning);
    const repository = createChartRepository(resources);
    const backup = { serverUrl: '', httpAdapter };
    const service = createSyncService({ ...resources, repository, backup });
    service.start();
    return { repository, service, isRunning, kill: () => void (isKilled = true) };
  }

  const device: TestDevice = {
    ...launchApp(),
    fileStore,
    secretStore,
    clock,
    connection,
    async restart() {
      device.kill();
      Object.assign(device, launchApp());
      await flushPromises();
    },
  };
  return device;
}

function guardMethods<Target extends object>(target: Target, isRunning: () => boolean): Target {
  const methods = target as Record<string, (...parameters: unknown[]) => unknown>;
  return mapValues(methods, (_, name) => (...parameters: unknown[]) => {
    if (!isRunning()) throw new Error(`${name} was called by a killed app`);
    return methods[name](...parameters);
  }) as Target;
}

/** Returns the records of the charts that the device's Library shows. */
export function listRecords({ repository: { records } }: TestDevice): ChartRecord[] {
  return records.libraryStore.getState().summaries.map(({ id }) => records.getRecord(id)!);
}

export function getAccountState(device: TestDevice): AccountState {
  return device.service.store.getState();
}
