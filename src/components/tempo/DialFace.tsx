import { Canvas, Circle, Path, Skia } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_BPM, MIN_BPM } from '@/src/chart/model';
import { AppText } from '@/src/components/controls';
import { colors } from '@/src/theme';

const SIZE = 60;
const CENTER = SIZE / 2;
const RADIUS = 26;
const START_DEGREES = 135;
const SWEEP_DEGREES = 270;

interface DialFaceProps {
  bpm: number;
  isActive: boolean;
}

export function DialFace({ bpm, isActive }: DialFaceProps): ReactElement {
  const bounds = { x: CENTER - RADIUS, y: CENTER - RADIUS, width: 2 * RADIUS, height: 2 * RADIUS };
  const arc = Skia.PathBuilder.Make().addArc(bounds, START_DEGREES, SWEEP_DEGREES).build();
  const fraction = (bpm - MIN_BPM) / (MAX_BPM - MIN_BPM);
  const radians = ((START_DEGREES + fraction * SWEEP_DEGREES) * Math.PI) / 180;

  return (
    <View style={styles.face}>
      <Canvas style={styles.canvas}>
        <Circle
          cx={CENTER}
          cy={CENTER}
          r={RADIUS - 6}
          color={isActive ? colors.track : colors.card}
        />
        <Path path={arc} style="stroke" strokeWidth={3} strokeCap="round" color={colors.track} />
        <Path
          path={arc}
          end={fraction}
          style="stroke"
          strokeWidth={3}
          strokeCap="round"
          color={colors.accent}
        />
        <Circle
          cx={CENTER + RADIUS * Math.cos(radians)}
          cy={CENTER + RADIUS * Math.sin(radians)}
          r={3.5}
          color={colors.text}
        />
      </Canvas>
      <AppText variant="value" allowFontScaling={false} style={styles.value}>
        {bpm}
      </AppText>
      <AppText
        variant="smallLabel"
        color="textSecondary"
        allowFontScaling={false}
        style={styles.unit}
      >
        BPM
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  canvas: { position: 'absolute', width: SIZE, height: SIZE },
  value: { fontSize: 16 },
  unit: { position: 'absolute', bottom: -2 },
});
