import { z } from 'zod';

import { defineSettings } from '@/src/context/settings-context';

export const transportSettings = defineSettings(
  'playback',
  z.object({
    loop: z.boolean().catch(false),
    countIn: z.boolean().catch(false),
    countInBars: z.literal([1, 2]).catch(1),
  }),
);
