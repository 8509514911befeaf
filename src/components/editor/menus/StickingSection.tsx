import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';

import { fillStickings, swapHands, type StickingFill } from '@/src/chart/edits/stickings';
import { AppText, Section } from '@/src/components/controls';
import { colors, sizes } from '@/src/theme';

import { useShownMeasure } from '../state/grid-context';
import { getUsedRows } from '../state/grid-rows';
import { MenuTiles } from './MenuTiles';
import { useMenuEdit } from './useMenuEdit';

const STICKING_FILLS: readonly { fill: StickingFill; label: string; hands: string }[] = [
  { fill: 'alternate', label: 'Alternate', hands: 'RLRL' },
  { fill: 'double', label: 'Doubles', hands: 'RRLL' },
  { fill: 'paradiddle', label: 'Paradiddle', hands: 'RLRR' },
];

export function StickingSection(): ReactElement {
  const hasStickings = useShownMeasure((measure) => getUsedRows(measure).has('sticking'));
  const applyMenuEdit = useMenuEdit();
  const fillTiles = STICKING_FILLS.map(({ fill, label, hands }) => ({
    label,
    preview: (
      <AppText variant="value" color="accent" allowFontScaling={false}>
        {hands}
      </AppText>
    ),
    onPress: () =>
      applyMenuEdit('Fill stickings', (content, index) => fillStickings(content, index, fill)),
  }));
  const swapTile = {
    label: 'Swap',
    accessibilityLabel: 'Swap hands',
    preview: <ArrowLeftRight size={sizes.smallIcon} color={colors.accent} />,
    onPress: () => applyMenuEdit('Swap hands', swapHands),
  };

  return (
    <Section label="Sticking pattern">
      <MenuTiles tiles={hasStickings ? [...fillTiles, swapTile] : fillTiles} />
    </Section>
  );
}
