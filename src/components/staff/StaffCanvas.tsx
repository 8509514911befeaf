import { Canvas, Group, RoundedRect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';

import { isInRange, type MeasureRange } from '@/src/chart/measure-range';
import type { Playhead } from '@/src/playback/player';
import { colors, radii } from '@/src/theme';

import { PlayheadHighlight } from './PlayheadHighlight';
import { listDistinctFrames, type StaffGeometry } from './staff-geometry';
import { SystemPicture } from './SystemPicture';
import { useParagraphBuilder } from './useParagraphBuilder';

interface StaffCanvasProps {
  geometry: StaffGeometry;
  staffSpace: number;
  scrollY: SharedValue<number>;
  selection?: MeasureRange;
  playhead?: SharedValue<Playhead | null>;
}

/** One viewport-sized canvas: a canvas as tall as the chart would exceed the GPU's texture limit. */
export function StaffCanvas({
  geometry,
  staffSpace,
  scrollY,
  selection,
  playhead,
}: StaffCanvasProps): ReactElement {
  const paragraphBuilder = useParagraphBuilder();
  const scrollTransform = useDerivedValue(() => [{ translateY: -scrollY.get() }]);
  const selectedFrames = listDistinctFrames(
    geometry.frames.filter(({ measureIndex }) => selection && isInRange(selection, measureIndex)),
  );

  return (
    <Canvas style={styles.canvas}>
      <Group transform={scrollTransform}>
        {selectedFrames.map(({ measureIndex, rect }) => (
          <RoundedRect key={measureIndex} {...rect} r={radii.segment} color={colors.accentTint} />
        ))}
        {playhead && (
          <PlayheadHighlight playhead={playhead} frames={geometry.frames} staffSpace={staffSpace} />
        )}
        {paragraphBuilder &&
          geometry.systems.map((system) => (
            <SystemPicture
              key={system.systemIndex}
              {...system}
              paragraphBuilder={paragraphBuilder}
            />
          ))}
      </Group>
    </Canvas>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
});
