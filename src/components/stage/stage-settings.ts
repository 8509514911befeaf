import { z } from 'zod';

import { defineSettings } from '@/src/context/settings-context';

export const SIZE_PERCENT_LIMITS = { min: 60, max: 200 } as const;

export const stageSettings = defineSettings(
  'stage',
  z.object({
    sizePercent: z.int().min(SIZE_PERCENT_LIMITS.min).max(SIZE_PERCENT_LIMITS.max).catch(100),
    isCompact: z.boolean().catch(true),
    soundMode: z.enum(['kit', 'click', 'silent']).catch('kit'),
    isHintDismissed: z.boolean().catch(false),
  }),
);
