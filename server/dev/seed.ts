import { randomUUID } from 'node:crypto';
import { listChanges, putChart } from '../src/db/charts.js';
import type { Database } from '../src/db/database.js';
import { upsertUser } from '../src/db/users.js';
import { FORMAT_VERSION } from '../src/schemas/chart.js';
import { buildChart } from './sample-charts/build-chart.js';
import { EXERCISES } from './sample-charts/exercises.js';
import { GROOVES } from './sample-charts/grooves.js';
import { SONGS } from './sample-charts/songs.js';
import { createTestIdentity } from './test-verifier.js';

const SEEDED_EMAIL = 'drummer@example.com';
const HOUR_MS = 60 * 60 * 1000;

/** Gives the test account its sample charts, unless it already has charts or tombstones. */
export async function seedTestAccount(db: Database): Promise<void> {
  const { id: ownerId } = await upsertUser(db, createTestIdentity(SEEDED_EMAIL));
  const { charts } = await listChanges(db, ownerId, 0);
  if (charts.length > 0) return;

  for (const [index, spec] of [...SONGS, ...GROOVES, ...EXERCISES].entries()) {
    // Spreads the edit times from now to about two months ago.
    const timestamp = new Date(Date.now() - index ** 3 * HOUR_MS).toISOString();
    await putChart(
      db,
      { ownerId, id: randomUUID() },
      {
        version: 1,
        writeId: randomUUID(),
        formatVersion: FORMAT_VERSION,
        createdAt: timestamp,
        updatedAt: timestamp,
        content: buildChart(spec),
      },
    );
  }
}
