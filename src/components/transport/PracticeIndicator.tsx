import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/controls';
import { usePracticeBpm } from '@/src/hooks/usePracticeBpm';
import { usePracticeLabels } from '@/src/hooks/usePracticeLabels';
import { colors, spacing } from '@/src/theme';

/** A strip for the top of a toolbar that says why playback differs from the chart. */
export function PracticeIndicator(): ReactNode {
  const labels = usePracticeLabels();
  const bpm = usePracticeBpm();
  if (labels.length === 0) return null;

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
        adjustsFontSizeToFit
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
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.accentTint,
  },
  summary: { flexShrink: 1 },
});
