import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/controls';
import { useEditor } from '@/src/context/editor-context';
import { usePlayerState } from '@/src/context/player-context';
import { usePracticeLabels } from '@/src/hooks/usePracticeLabels';
import { usePracticeSettings } from '@/src/hooks/usePracticeSettings';
import { getPracticeBpm } from '@/src/playback/practice-tempo';
import { colors, spacing } from '@/src/theme';

/** A strip for the top of a toolbar that says why playback differs from the chart. */
export function PracticeIndicator(): ReactNode {
  const labels = usePracticeLabels();
  const [{ speedPercent }] = usePracticeSettings();
  const chartBpm = useEditor((state) => state.content.bpm);
  const playingBpm = usePlayerState((state) => state.bpm);
  if (labels.length === 0) return null;

  const bpm = Math.round(playingBpm ?? getPracticeBpm(chartBpm, { speedPercent }));
  const summary = [`${bpm} BPM`, ...labels];
  return (
    <View
      accessible
      role="note"
      aria-label={`Practice: ${summary.join(', ')}`}
      style={styles.strip}
    >
      <Gauge size={13} color={colors.accent} />
      <AppText
        variant="badge"
        color="accent"
        allowFontScaling={false}
        numberOfLines={1}
        style={styles.summary}
      >
        {summary.join(' · ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    height: 22,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.accentTint,
  },
  summary: { flexShrink: 1 },
});
