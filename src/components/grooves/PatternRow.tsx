import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, IconButton } from '@/src/components/controls';
import { NotationThumbnail } from '@/src/components/staff/NotationThumbnail';
import { useEditorStore } from '@/src/context/editor-context';
import type { Pattern } from '@/src/data/pattern';
import { createPreviewChart } from '@/src/data/preview-chart';
import { usePreviewPlayback } from '@/src/hooks/usePreviewPlayback';
import { colors, radii, spacing } from '@/src/theme';

const NOTATION_HEIGHT = 70;

interface PatternRowProps {
  pattern: Pattern;
  description: string;
  isPreviewLooped: boolean;
  /** Disables Insert, and is shown in place of the description. */
  disabledReason: string | undefined;
  onInsert: (pattern: Pattern) => void;
}

export function PatternRow({
  pattern,
  description,
  isPreviewLooped,
  disabledReason,
  onInsert,
}: PatternRowProps): ReactElement {
  const editorStore = useEditorStore();
  const { isPlaying, togglePlayback } = usePreviewPlayback(`pattern:${pattern.name}`);

  function togglePreview(): void {
    const preview = createPreviewChart(pattern, editorStore.getState().content);
    togglePlayback(preview, { loop: isPreviewLooped });
  }

  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="heading">{pattern.name}</AppText>
          <AppText variant="description" color={disabledReason ? 'warning' : 'textSecondary'}>
            {disabledReason ?? description}
          </AppText>
        </View>
        <IconButton
          icon={isPlaying ? Square : Play}
          label={`${isPlaying ? 'Stop' : 'Play'} ${pattern.name}`}
          onPress={togglePreview}
        />
        <Button
          label="Insert"
          accessibilityLabel={`Insert ${pattern.name}`}
          variant="secondary"
          isCompact
          isDisabled={disabledReason !== undefined}
          onPress={() => onInsert(pattern)}
        />
      </View>
      <NotationThumbnail
        content={createPreviewChart(pattern)}
        height={NOTATION_HEIGHT}
        color={isPlaying ? 'accent' : 'staffInk'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: 10,
    paddingBottom: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  titles: { flex: 1 },
});
