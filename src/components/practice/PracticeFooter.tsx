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
            numberOfLines={1}
          >
            {labels.length > 0 ? labels.join(' · ') : 'Plays as written'}
          </AppText>
        </View>
        <PlayButton />
      </View>
    </View>
  );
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
  tempo: { fontSize: 20 },
});
