import { useEffect, useState } from 'react';

import { useEditor } from '@/src/context/editor-context';
import { useServices } from '@/src/context/services-context';
import { useSettings } from '@/src/context/settings-context';
import { getExportFileName } from '@/src/formats/file-name';
import { renderPrintHtml } from '@/src/formats/print-html';
import type { ExportedFile } from '@/src/services/exports';

import { exportSettings } from './export-settings';
import { RENDER_DELAY_MS } from './render-delay';

export type PdfState =
  | { status: 'generating' }
  | { status: 'ready'; file: ExportedFile; pageCount: number }
  | { status: 'failed'; isDiskFull: boolean };

/** Creates the PDF of the open chart, and again whenever the chart or a setting changes. */
export function usePdfExport(): { pdf: PdfState; retryPdf: () => void } {
  const { exporter, fileStore } = useServices();
  const content = useEditor((state) => state.content);
  const [{ paperSize, isCompact, showCounts, showDrumKey, hasTwoMeasuresPerSystem }] =
    useSettings(exportSettings);
  const measuresPerSystem = hasTwoMeasuresPerSystem ? 2 : 4;
  const [pdf, setPdf] = useState<PdfState>({ status: 'generating' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;

    async function generatePdf(): Promise<PdfState> {
      const options = { paperSize, isCompact, showCounts, showDrumKey, measuresPerSystem } as const;
      const { html, pageCount } = renderPrintHtml(content, options);
      const file = await exporter.createPdf(
        getExportFileName(content.title, 'pdf'),
        html,
        paperSize,
      );
      return { status: 'ready', file, pageCount };
    }

    const timeout = setTimeout(async () => {
      const result = await generatePdf().catch((): PdfState => ({
        status: 'failed',
        isDiskFull: fileStore.isDiskFull(),
      }));
      if (isCurrent) setPdf(result);
    }, RENDER_DELAY_MS);

    return () => {
      isCurrent = false;
      clearTimeout(timeout);
      setPdf({ status: 'generating' });
    };
  }, [
    exporter,
    fileStore,
    content,
    paperSize,
    isCompact,
    showCounts,
    showDrumKey,
    measuresPerSystem,
    retryCount,
  ]);

  return { pdf, retryPdf: () => setRetryCount(retryCount + 1) };
}
