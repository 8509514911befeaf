import { useEffect, useState, type CSSProperties, type ReactElement, type UIEvent } from 'react';

import type { PdfPreviewProps } from '@/src/services/PdfPreview';
import { colors, spacing } from '@/src/theme';

const PAGE_SIZE_RULE = /size: (\d+)pt (\d+)pt/;

interface PreviewPage {
  svg: string;
  aspectRatio: string | undefined;
}

/** Shows the pages of the print HTML at `uri`, as the phone's viewer shows those of the PDF. */
export function HtmlPreview({ uri, onPageChange, onError }: PdfPreviewProps): ReactElement {
  const [pages, setPages] = useState<PreviewPage[]>([]);

  useEffect(() => {
    loadPages(uri).then(setPages, onError);
  }, [uri, onError]);

  function reportPage({ currentTarget }: UIEvent): void {
    const { scrollTop, scrollHeight, clientHeight } = currentTarget;
    onPageChange(1 + Math.round((scrollTop / (scrollHeight - clientHeight)) * (pages.length - 1)));
  }

  return (
    <div onScroll={reportPage} style={styles.list}>
      {pages.map(({ svg, aspectRatio }, index) => (
        <figure
          key={index}
          aria-label={`Page ${index + 1}`}
          dangerouslySetInnerHTML={{ __html: svg }}
          style={{ ...styles.page, aspectRatio }}
        />
      ))}
    </div>
  );
}

async function loadPages(uri: string): Promise<PreviewPage[]> {
  const response = await fetch(uri);
  const html = await response.text();
  const aspectRatio = PAGE_SIZE_RULE.exec(html)?.slice(1).join(' / ');
  const pages = new DOMParser().parseFromString(html, 'text/html').querySelectorAll('.page');
  return Array.from(pages, (page) => ({ svg: page.innerHTML, aspectRatio }));
}

const styles = {
  list: { display: 'flex', flexDirection: 'column', gap: spacing.sm, overflowY: 'auto' },
  page: { flexShrink: 0, margin: 0, backgroundColor: colors.paper, color: colors.canvas },
} satisfies Record<string, CSSProperties>;
