import { RoundedRect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';

import type { Playhead } from '@/src/playback/player';
import { colors, radii } from '@/src/theme';

import type { MeasureFrame } from './staff-geometry';

/** In staff spaces. */
const SLOT_WIDTH = 2.2;
const EMPTY_RECT = { x: 0, y: 0, width: 0, height: 0 };
const RADIUS = radii.segment;

interface PlayheadHighlightProps {
  playhead: SharedValue<Playhead | null>;
  frames: MeasureFrame[];
  staffSpace: number;
}

/** Tints the playing measure and slot. It follows `playhead` on the UI thread, without rendering. */
export function PlayheadHighlight({
  playhead,
  frames,
  staffSpace,
}: PlayheadHighlightProps): ReactElement {
  const frame = useDerivedValue(() => {
    const measureIndex = playhead.get()?.measureIndex;
    return frames.find((candidate) => candidate.measureIndex === measureIndex);
  });

  const measureRect = useDerivedValue(() => ({
    rect: frame.get()?.rect ?? EMPTY_RECT,
    rx: RADIUS,
    ry: RADIUS,
  }));

  const slotRect = useDerivedValue(() => {
    const playingFrame = frame.get();
    // After a live edit, the playhead can briefly be past the last slot.
    const x = playingFrame?.slotXs.at(playhead.get()?.slot ?? 0);
    const width = SLOT_WIDTH * staffSpace;
    const rect =
      playingFrame && x !== undefined
        ? { ...playingFrame.rect, x: x - width / 2, width }
        : EMPTY_RECT;
    return { rect, rx: RADIUS, ry: RADIUS };
  });

  return (
    <>
      <RoundedRect rect={measureRect} color={colors.accentTint} />
      <RoundedRect rect={slotRect} color={colors.accentHighlight} />
    </>
  );
}
