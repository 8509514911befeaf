import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';

import { EmptyState } from '@/src/components/controls';
import { useServices } from '@/src/context/services-context';

import { PageFrame } from './PageFrame';

interface PagePreviewProps {
  uri: string;
  pageCount: number;
}

export function PagePreview({ uri, pageCount }: PagePreviewProps): ReactElement {
  const { PdfPreview } = useServices();
  const [pageNumber, setPageNumber] = useState(1);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <EmptyState
        icon={EyeOff}
        title="No preview"
        message="The PDF can’t be shown here, but it is ready to share."
      />
    );
  }
  return (
    <PageFrame pageCount={pageCount} caption={`Page ${pageNumber} of ${pageCount}`}>
      <PdfPreview uri={uri} onPageChange={setPageNumber} onError={() => setHasFailed(true)} />
    </PageFrame>
  );
}
