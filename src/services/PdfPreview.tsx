import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

import { colors, spacing } from '@/src/theme';

const FIT_WIDTH = 0;

export interface PdfPreviewProps {
  uri: string;
  /** Reports the one-based number of the page in view. */
  onPageChange: (pageNumber: number) => void;
  onError: () => void;
}

/** Fills its parent with the pages, fitted to the width and scrolling vertically. */
export function PdfPreview({ uri, onPageChange, onError }: PdfPreviewProps): ReactElement {
  return (
    <Pdf
      source={{ uri }}
      fitPolicy={FIT_WIDTH}
      spacing={spacing.sm}
      renderActivityIndicator={() => <ActivityIndicator color={colors.accent} />}
      onPageChanged={(pageNumber) => onPageChange(pageNumber)}
      onError={() => onError()}
      style={styles.pdf}
    />
  );
}

const styles = StyleSheet.create({
  pdf: { flex: 1, backgroundColor: colors.screen },
});
