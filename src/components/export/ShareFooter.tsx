import Share from 'lucide-react-native/icons/share';
import { useRef, type PropsWithChildren, type ReactElement } from 'react';
import type { View } from 'react-native';

import { Banner, Button, Footer } from '@/src/components/controls';

import type { PdfState } from './usePdfExport';
import { PDF_MIME_TYPE, type Sharing } from './useSharing';

interface ShareFooterProps extends PropsWithChildren {
  pdf: PdfState;
  sharing: Sharing;
}

/** `children` are secondary actions above the Share button. */
export function ShareFooter({ pdf, sharing, children }: ShareFooterProps): ReactElement {
  const { pendingMimeType, failureMessage, sharePdf } = sharing;
  const buttonRef = useRef<View>(null);
  const isSharingPdf = pendingMimeType === PDF_MIME_TYPE;
  return (
    <Footer>
      {failureMessage !== undefined && <Banner tone="error" message={failureMessage} />}
      {children}
      <Button
        ref={buttonRef}
        label="Share"
        icon={Share}
        isBusy={isSharingPdf}
        isDisabled={pdf.status !== 'ready' || (pendingMimeType !== undefined && !isSharingPdf)}
        onPress={() => pdf.status === 'ready' && void sharePdf(pdf.file, buttonRef.current)}
      />
    </Footer>
  );
}
