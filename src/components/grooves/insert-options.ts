import type { CollectionName } from './collections';

export interface InsertOptions {
  collectionName: CollectionName;
  /** How many measures a groove or rudiment fills. */
  measureCount: number;
  /** Whether a rudiment starts a section that has its name. */
  isRudimentTitled: boolean;
}

export const DEFAULT_INSERT_OPTIONS: InsertOptions = {
  collectionName: 'Grooves',
  measureCount: 1,
  isRudimentTitled: true,
};
