import { z } from 'zod';

import { MAX_TITLE_LENGTH } from '@/src/chart/model';

/** Parses a typed title. zod measures length in code points. */
export const titleSchema = z
  .string()
  .trim()
  .min(1, 'Give the chart a title.')
  .max(MAX_TITLE_LENGTH, `Keep the title to ${MAX_TITLE_LENGTH} characters.`);
