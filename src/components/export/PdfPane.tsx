import FileX from 'lucide-react-native/icons/file-x';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button, EmptyState } from '@/src/components/controls';
import { colors } from '@/src/theme';

import { getNoSpaceMessage } from './messages';
import { PageFrame } from './PageFrame';
import { PagePreview } from './PagePreview';
import type { PdfState } from './usePdfExport';

const DISK_FULL_FAILURE = {
  icon: HardDrive,
  title: getNoSpaceMessage('PDF'),
  message: 'Free up some storage, then retry.',
};

const OTHER_FAILURE = {
  icon: FileX,
  title: 'The PDF couldn’t be created.',
  message: 'Your chart is unchanged. Retry, or share it in another format.',
};

interface PdfPaneProps {
  pdf: PdfState;
  onRetry: () => void;
}

export function PdfPane({ pdf, onRetry }: PdfPaneProps): ReactElement {
  switch (pdf.status) {
    case 'generating':
      return (
        <PageFrame pageCount={1} caption="Creating PDF…">
          <ActivityIndicator size="large" color={colors.accent} style={styles.placeholder} />
        </PageFrame>
      );
    case 'ready':
      return <PagePreview key={pdf.file.uri} uri={pdf.file.uri} pageCount={pdf.pageCount} />;
    case 'failed':
      return (
        <EmptyState {...(pdf.isDiskFull ? DISK_FULL_FAILURE : OTHER_FAILURE)}>
          <Button label="Retry" variant="secondary" onPress={onRetry} />
        </EmptyState>
      );
  }
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, backgroundColor: colors.card },
});
