import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatPlayedMeasureCount } from '@/src/chart/repeats';
import { AppText } from '@/src/components/controls';
import { useEditor } from '@/src/context/editor-context';
import { usePlayerState } from '@/src/context/player-context';
import { getSongPosition } from '@/src/playback/song-position';
import { spacing } from '@/src/theme';

/** Counts the measures and repeats during playback; the highlight rests on a compact sign. */
export function SongPosition(): ReactNode {
  const content = useEditor((state) => state.content);
  const repeatPasses = usePlayerState((state) => state.repeatPasses);
  const measureIndex = usePlayerState((state) =>
    state.status === 'playing' ? state.measureIndex : null,
  );
  if (measureIndex === null) return null;

  const { section, repeat } = getSongPosition(content, { measureIndex, repeatPasses });
  return (
    <>
      {repeat && <Counter label="Repeat" value={repeat.passNumber} total={repeat.passCount} />}
      <Counter
        label={section?.name ?? 'Measure'}
        value={section?.playedMeasureNumber ?? measureIndex + 1}
        total={section?.playedMeasureCount ?? content.measureOrder.length}
      />
    </>
  );
}

interface CounterProps {
  label: string;
  value: number;
  total: number;
}

function Counter({ label, value, total }: CounterProps): ReactElement {
  const [valueText, totalText] = [value, total].map(formatPlayedMeasureCount);
  return (
    <View
      accessible
      role="timer"
      aria-label={`${label}: ${valueText} of ${totalText}`}
      style={styles.counter}
    >
      <AppText variant="smallLabel" color="accent" allowFontScaling={false} numberOfLines={1}>
        {label}
      </AppText>
      <AppText variant="value" allowFontScaling={false} numberOfLines={1} style={styles.value}>
        {valueText}
        <AppText variant="value" color="textSecondary" allowFontScaling={false}>
          /{totalText}
        </AppText>
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { maxWidth: 112, alignItems: 'flex-end', paddingHorizontal: spacing.sm },
  value: { fontSize: 24, lineHeight: 28 },
});
