import { useEffect, useState, type CSSProperties, type ReactElement, type UIEvent } from 'react';

import type { PdfPreviewProps } from '@/src/services/PdfPreview';
import { colors, spacing } from '@/src/theme';

/** Shows the pages of the print HTML at `uri`, as the phone's viewer shows those of the PDF. */
export function HtmlPreview({ uri, onPageChange, onError }: PdfPreviewProps): ReactElement {
  const [pages, setPages] = useState<string[]>([]);

  useEffect(() => {
    loadPages(uri).then(setPages, onError);
  }, [uri, onError]);

  function reportPage({ currentTarget }: UIEvent): void {
    const { scrollTop, scrollHeight, clientHeight } = currentTarget;
    onPageChange(1 + Math.round((scrollTop / (scrollHeight - clientHeight)) * (pages.length - 1)));
  }

  return (
    <div onScroll={reportPage} style={styles.list}>
      {pages.map((svg, index) => (
        <figure
          key={index}
          aria-label={`Page ${index + 1}`}
          dangerouslySetInnerHTML={{ __html: svg }}
          style={styles.page}
        />
      ))}
    </div>
  );
}

async function loadPages(uri: string): Promise<string[]> {
  const response = await fetch(uri);
  const printDocument = new DOMParser().parseFromString(await response.text(), 'text/html');
  return Array.from(printDocument.querySelectorAll('.page'), (page) => page.innerHTML);
}

const styles = {
  list: { display: 'grid', gap: spacing.sm, overflowY: 'auto' },
  page: { display: 'grid', margin: 0, backgroundColor: colors.paper, color: colors.canvas },
} satisfies Record<string, CSSProperties>;
