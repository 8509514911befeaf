import type { LucideIcon } from 'lucide-react-native';
import { forwardRef } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { HairpinType } from '@/src/chart/model';

/** Lucide has no hairpin, and its chevrons read as navigation. These use its 24-unit grid. */
export const HAIRPIN_ICONS: Readonly<Record<HairpinType, LucideIcon>> = {
  cresc: createLineIcon('M22 7 2 12l20 5'),
  dim: createLineIcon('m2 7 20 5-20 5'),
};

function createLineIcon(pathData: string): LucideIcon {
  return forwardRef(function LineIcon({ size, color, strokeWidth }, _ref) {
    return (
      <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={pathData}
          fill="none"
          stroke={color}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  });
}
