import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Section } from '@/src/components/controls';
import { colors, spacing } from '@/src/theme';

import { FormatsCard } from './FormatsCard';
import { OptionsCard } from './OptionsCard';
import { PaperSizePicker } from './PaperSizePicker';
import { ShareFooter } from './ShareFooter';
import type { PdfState } from './usePdfExport';
import type { Sharing } from './useSharing';

interface SidePanelProps {
  pdf: PdfState;
  sharing: Sharing;
}

/** Every control in one column, for a window in landscape. */
export function SidePanel({ pdf, sharing }: SidePanelProps): ReactElement {
  return (
    <View style={styles.panel}>
      <ScrollView contentContainerStyle={styles.content}>
        <PaperSizePicker />
        <Section label="Options">
          <OptionsCard />
        </Section>
        <Section label="Other formats">
          <FormatsCard sharing={sharing} />
        </Section>
      </ScrollView>
      <ShareFooter pdf={pdf} sharing={sharing} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: 340,
    maxWidth: '50%',
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderLeftColor: colors.divider,
  },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
