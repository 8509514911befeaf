import { getLocales } from 'expo-localization';
import { z } from 'zod';

import { defineSettings } from '@/src/context/settings-context';
import type { PaperSize } from '@/src/engraving/paper';

/** The regions where Letter, not A4, is the usual paper. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

function getRegionalPaperSize(): PaperSize {
  return LETTER_REGIONS.includes(getLocales()[0].regionCode ?? '') ? 'letter' : 'a4';
}

export const exportSettings = defineSettings(
  'export',
  z.object({
    paperSize: z.enum(['a4', 'letter']).catch(getRegionalPaperSize),
    isCompact: z.boolean().catch(false),
    showCounts: z.boolean().catch(false),
    showDrumKey: z.boolean().catch(false),
    hasTwoMeasuresPerSystem: z.boolean().catch(false),
  }),
);
