import type { ChartUpload, Session } from '@/src/api/generated/types.gen';
import type { ChartContent } from '@/src/chart/model';

import { createFakeServer, type FakeServer } from '../fake-server';
import { createTestDevice, type TestDevice } from '../test-device';
import { createEditOracle, type EditOracle } from './edit-oracle';
import { createRandom, type Random } from './random';

export const EMAILS = ['first@example.com', 'second@example.com'];

interface OpenEditor {
  id: string;
  content: ChartContent | undefined;
  unsubscribe(): void;
}

export interface SimulationState {
  random: Random;
  oracle: EditOracle;
  server: FakeServer;
  devices: TestDevice[];
  editors: Map<TestDevice, OpenEditor>;
  serverBackup: ReturnType<FakeServer['createBackup']>;
  /** Uploads to an account that the user did not choose for the chart. */
  unaskedUploads: string[];
}

export type Step = (state: SimulationState, device: TestDevice) => unknown;

/** Lets a negative control put a defective server between the devices and the real one. */
export type WrapServer = (server: FakeServer) => FakeServer;

export function createSimulationState(seed: number, wrapServer?: WrapServer): SimulationState {
  const oracle = createEditOracle();
  const unaskedUploads: string[] = [];
  const userIdByToken = new Map<string | undefined, string>();
  const innerServer = createFakeServer({ pageSize: 2 });
  const server: FakeServer = {
    ...innerServer,
    handleRequest(request) {
      if (request.method === 'PUT') {
        const userId = userIdByToken.get(request.token)!;
        const { content } = request.body as ChartUpload;
        if (!oracle.isUploadAllowed(content, userId)) unaskedUploads.push(request.path);
      }
      const response = innerServer.handleRequest(request);
      const session = response.body as Session | undefined;
      if (session?.idToken) userIdByToken.set(session.idToken, session.userId);
      return response;
    },
  };
  const deviceServer = wrapServer?.(server) ?? server;
  return {
    random: createRandom(seed),
    oracle,
    server,
    devices: [1, 2, 3].map((deviceNumber) => createTestDevice(deviceServer, deviceNumber)),
    editors: new Map(),
    serverBackup: [],
    unaskedUploads,
  };
}
