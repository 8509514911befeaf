import { and, between, count, eq, gt, sql } from 'drizzle-orm';
import {
  MAX_ACCOUNT_BYTES,
  MAX_ACCOUNT_CHART_COUNT,
  MAX_PAGE_BYTES,
  MAX_PAGE_CHART_COUNT,
} from '../limits.js';
import { ApiError } from '../errors.js';
import type { ChartChange, ChartDeletion, ChartPage, ChartUpload } from '../schemas/chart.js';
import type { Database } from './database.js';
import { charts, type ChartRow } from './schema.js';

type ChartKey = Pick<ChartRow, 'ownerId' | 'id'>;

type WriteResult = { isStored: true } | { isStored: false; storedChart: ChartChange };

/** Returns the charts and tombstones that changed after the cursor `since`, oldest change first. */
export async function listChanges(
  db: Database,
  ownerId: string,
  since: number,
): Promise<ChartPage> {
  const changes = await db
    .select({ changeNumber: charts.changeNumber, byteCount: charts.byteCount })
    .from(charts)
    .where(and(eq(charts.ownerId, ownerId), gt(charts.changeNumber, since)))
    .orderBy(charts.changeNumber)
    .limit(MAX_PAGE_CHART_COUNT + 1);
  if (changes.length === 0) return { charts: [], cursor: since, hasMore: false };

  const pageLength = getPageLength(changes.map((change) => change.byteCount));
  const cursor = changes[pageLength - 1].changeNumber;
  const rows = await db
    .select()
    .from(charts)
    .where(and(eq(charts.ownerId, ownerId), between(charts.changeNumber, since + 1, cursor)))
    .orderBy(charts.changeNumber);
  return { charts: rows.map(toChartChange), cursor, hasMore: pageLength < changes.length };
}

export async function putChart(
  db: Database,
  key: ChartKey,
  { version, writeId, ...document }: ChartUpload,
): Promise<WriteResult> {
  const byteCount = Buffer.byteLength(JSON.stringify(document));
  await assertWithinQuota(db, key, byteCount);
  return writeRow(db, { ...key, version, writeId, byteCount, document });
}

export function deleteChart(
  db: Database,
  key: ChartKey,
  deletion: ChartDeletion,
): Promise<WriteResult> {
  const document = { deletedAt: new Date().toISOString() };
  return writeRow(db, { ...key, ...deletion, byteCount: 0, document });
}

/** Checks the version, writes the row and assigns its change number in one statement. */
async function writeRow(db: Database, row: Omit<ChartRow, 'changeNumber'>): Promise<WriteResult> {
  const { ownerId, id, ...fields } = row;
  const isOwned = eq(charts.ownerId, ownerId);
  // Rows are removed only together with their owner, so the maximum never decreases.
  const changeNumber = sql`(select coalesce(max(${charts.changeNumber}), 0) + 1 from ${charts} where ${isOwned})`;
  const { rowsAffected } = await db
    .insert(charts)
    .values({ ...row, changeNumber })
    .onConflictDoUpdate({
      target: [charts.ownerId, charts.id],
      set: { ...fields, changeNumber },
      setWhere: eq(charts.version, row.version - 1),
    });
  if (rowsAffected === 1) return { isStored: true };

  const [storedRow] = await db
    .select()
    .from(charts)
    .where(and(isOwned, eq(charts.id, id)));
  return { isStored: false, storedChart: toChartChange(storedRow) };
}

async function assertWithinQuota(db: Database, key: ChartKey, byteCount: number): Promise<void> {
  const isLiveChart = and(eq(charts.ownerId, key.ownerId), gt(charts.byteCount, 0));
  const usageColumns = { chartCount: count(), byteCount: sql<number>`total(${charts.byteCount})` };
  const [[account], [replaced]] = await db.batch([
    db.select(usageColumns).from(charts).where(isLiveChart),
    db
      .select(usageColumns)
      .from(charts)
      .where(and(isLiveChart, eq(charts.id, key.id))),
  ]);
  if (account.chartCount - replaced.chartCount >= MAX_ACCOUNT_CHART_COUNT) {
    throw new ApiError(
      'quota_exceeded',
      `An account holds at most ${MAX_ACCOUNT_CHART_COUNT} charts`,
    );
  }
  if (account.byteCount - replaced.byteCount + byteCount > MAX_ACCOUNT_BYTES) {
    throw new ApiError('quota_exceeded', `An account holds at most ${MAX_ACCOUNT_BYTES} bytes`);
  }
}

/** A page holds at least one chart, whatever its size. */
function getPageLength(byteCounts: number[]): number {
  let pageBytes = 0;
  for (const [index, byteCount] of byteCounts.entries()) {
    pageBytes += byteCount;
    if (index === MAX_PAGE_CHART_COUNT || pageBytes > MAX_PAGE_BYTES) return Math.max(index, 1);
  }
  return byteCounts.length;
}

function toChartChange({ id, version, writeId, document }: ChartRow): ChartChange {
  return { id, version, writeId, ...document };
}
