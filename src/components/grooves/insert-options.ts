import type { CollectionName } from './collections';

export interface InsertOptions {
  collectionName: CollectionName;
  /** The filter of each collection. One without an entry lists every category. */
  categories: Partial<Record<CollectionName, string>>;
  /** How many measures a groove or rudiment fills. */
  measureCount: number;
  /** Whether a rudiment starts a section that has its name. */
  isRudimentTitled: boolean;
}

export const DEFAULT_INSERT_OPTIONS: InsertOptions = {
  collectionName: 'Grooves',
  categories: {},
  measureCount: 1,
  isRudimentTitled: true,
};
