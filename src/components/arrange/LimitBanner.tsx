import type { ReactNode } from 'react';

import { Banner } from '@/src/components/controls';

import type { TileAction } from './ActionTiles';
import { MEASURE_LIMIT_MESSAGE } from './messages';

interface LimitBannerProps {
  actions: readonly TileAction[];
}

/** Shown while the measure limit disables one of `actions`. */
export function LimitBanner({ actions }: LimitBannerProps): ReactNode {
  if (!actions.some((action) => action.disabledReason === MEASURE_LIMIT_MESSAGE)) return null;
  return <Banner tone="info" message={MEASURE_LIMIT_MESSAGE} />;
}
