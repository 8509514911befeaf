import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen, ScreenHeader } from '@/src/components/controls';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import { sizes, spacing } from '@/src/theme';

import { BottomPanel } from './BottomPanel';
import { PaperSizePicker } from './PaperSizePicker';
import { PdfPane } from './PdfPane';
import { SidePanel } from './SidePanel';
import { usePdfExport } from './usePdfExport';
import { useSharing } from './useSharing';

export function ExportScreen(): ReactElement {
  const { isLandscape } = useScreenLayout();
  const { pdf, retryPdf } = usePdfExport();
  const sharing = useSharing();
  const Panel = isLandscape ? SidePanel : BottomPanel;

  return (
    <Screen>
      <ScreenHeader title="Export" />
      <View style={[styles.body, isLandscape && styles.landscapeBody]}>
        <View style={styles.preview}>
          {!isLandscape && (
            <View style={styles.paperSize}>
              <PaperSizePicker />
            </View>
          )}
          <PdfPane pdf={pdf} onRetry={retryPdf} />
        </View>
        <Panel pdf={pdf} sharing={sharing} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  landscapeBody: { flexDirection: 'row' },
  preview: {
    flex: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  paperSize: {
    width: '100%',
    maxWidth: sizes.maxContentWidth - 2 * spacing.lg,
    alignSelf: 'center',
  },
});
