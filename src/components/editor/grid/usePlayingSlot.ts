import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import { usePlayhead } from '@/src/context/player-context';

import { useShownMeasureIndex } from '../state/grid-context';

/** The sounding slot of the shown measure, or null. It changes without a React render. */
export function usePlayingSlot(): DerivedValue<number | null> {
  const playhead = usePlayhead();
  const shownMeasureIndex = useShownMeasureIndex();
  return useDerivedValue(() => {
    const position = playhead.get();
    return position?.measureIndex === shownMeasureIndex ? position.slot : null;
  });
}
