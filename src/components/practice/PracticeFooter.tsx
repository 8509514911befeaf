import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/controls';
import { AudioFailureBanner } from '@/src/components/transport/AudioFailureBanner';
import { PlayButton } from '@/src/components/transport/PlayButton';
import { usePracticeBpm } from '@/src/hooks/usePracticeBpm';
import { usePracticeLabels } from '@/src/hooks/usePracticeLabels';
import { colors, spacing } from '@/src/theme';

/** Replaces the toolbar that the sheet covers, so that each setting can be tried at once. */
export function PracticeFooter(): ReactElement {
  const bpm = usePracticeBpm();
  const labels = usePracticeLabels();

  return (
    <View style={styles.footer}>
      <AudioFailureBanner />
      <View style={styles.row}>
        <View accessible style={styles.summary}>
          <AppText variant="value" allowFontScaling={false} style={styles.tempo}>
            {bpm} BPM
          </AppText>
          <AppText
            variant="description"
            color="textSecondary"
            allowFontScaling={false}
            numberOfLines={2}
            style={styles.labels}
          >
            {labels.length > 0 ? joinLabels(labels) : 'Plays as written'}
          </AppText>
        </View>
        <PlayButton />
      </View>
    </View>
  );
}

/** Joins `labels` into text that wraps only between them. */
function joinLabels(labels: readonly string[]): string {
  return labels.map((label) => label.replaceAll(' ', '\u00a0')).join('\u00a0· ');
}

const styles = StyleSheet.create({
  footer: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.divider },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  summary: { flex: 1 },
  // With two lines of labels the summary is as tall as Play, so the sheet's content never moves.
  tempo: { fontSize: 20, lineHeight: 24 },
  labels: { lineHeight: 16 },
});
