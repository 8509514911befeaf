import type { ChartUpload, VersionConflict } from '@/src/api/generated/types.gen';

import { runSimulation } from '../simulation';
import type { WrapServer } from '../simulation/simulation-state';

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 20);
const NEGATIVE_CONTROL_SEED_COUNT = 100;
const TIMEOUT_MS_PER_SEED = 5000;

async function runSeeds(seedCount: number, wrapServer?: WrapServer) {
  for (let seed = 1; seed <= seedCount; seed += 1) {
    await runSimulation(seed, wrapServer).catch((error) => {
      throw new Error(`Seed ${seed}: ${error.message}`, { cause: error });
    });
  }
}

const acceptStaleUploads: WrapServer = (server) => ({
  ...server,
  handleRequest(request) {
    const response = server.handleRequest(request);
    if (request.method !== 'PUT' || response.status !== 409) return response;
    const version = (response.body as VersionConflict).chart.version + 1;
    return server.handleRequest({
      ...request,
      body: { ...(request.body as ChartUpload), version },
    });
  },
});

test(
  'three devices converge, lose no edit and upload no chart unasked',
  () => expect(runSeeds(SEED_COUNT)).resolves.toBeUndefined(),
  SEED_COUNT * TIMEOUT_MS_PER_SEED,
);

test('the simulation detects the edits that a last-write-wins server loses', async () => {
  await expect(runSeeds(NEGATIVE_CONTROL_SEED_COUNT, acceptStaleUploads)).rejects.toThrow(
    'lostEdits',
  );
});
