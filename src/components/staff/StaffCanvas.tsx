import { Canvas, Group, Picture, type SkParagraphBuilder } from '@shopify/react-native-skia';
import { useLayoutEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue, useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { MeasureRange } from '@/src/chart/measure-range';
import type { Playhead } from '@/src/playback/player';

import { PlayheadHighlight } from './PlayheadHighlight';
import type { StaffGeometry } from './staff-geometry';
import { createStaffPicture } from './staff-picture';

interface StaffCanvasProps {
  geometry: StaffGeometry;
  paragraphBuilder: SkParagraphBuilder;
  staffSpace: number;
  scrollY: SharedValue<number>;
  selection?: MeasureRange;
  playhead?: SharedValue<Playhead | null>;
}

/** One viewport-sized canvas: a canvas as tall as the chart would exceed the GPU's texture limit. */
export function StaffCanvas({
  geometry,
  paragraphBuilder,
  staffSpace,
  scrollY,
  selection,
  playhead,
}: StaffCanvasProps): ReactElement {
  const scrollTransform = useDerivedValue(() => [{ translateY: -scrollY.get() }]);
  const picture = createStaffPicture(geometry, selection, paragraphBuilder);

  // Skia's reconciler would apply a new prop a frame later than a shared value.
  const sharedPicture = useSharedValue(picture);
  useLayoutEffect(() => {
    sharedPicture.set(picture);
  }, [picture, sharedPicture]);

  return (
    <Canvas style={styles.canvas}>
      <Group transform={scrollTransform}>
        {playhead && (
          <PlayheadHighlight playhead={playhead} frames={geometry.frames} staffSpace={staffSpace} />
        )}
        <Picture picture={sharedPicture} />
      </Group>
    </Canvas>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
});
