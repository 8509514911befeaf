import { delay } from 'es-toolkit';
import { useState } from 'react';
import type { View } from 'react-native';

import { useEditor } from '@/src/context/editor-context';
import { useServices } from '@/src/context/services-context';
import { getExportFileName } from '@/src/formats/file-name';
import type { ExportedFile, ShareOptions } from '@/src/services/exports';

import type { FileFormat } from './file-formats';
import { getShareFailureMessage } from './messages';
import { RENDER_DELAY_MS } from './render-delay';

export const PDF_MIME_TYPE = 'application/pdf';

/** `anchorView` is the control that was pressed. */
export interface Sharing {
  /** Set from the press until the share sheet closes. Android allows one share at a time. */
  pendingMimeType: string | undefined;
  failureMessage: string | undefined;
  sharePdf: (file: ExportedFile, anchorView: View | null) => Promise<void>;
  shareFormat: (format: FileFormat, anchorView: View | null) => Promise<void>;
}

/** Shares the open chart. A cancelled share looks like a completed one, so neither is reported. */
export function useSharing(): Sharing {
  const { exporter, fileStore } = useServices();
  const content = useEditor((state) => state.content);
  const [pendingMimeType, setPendingMimeType] = useState<string>();
  const [failureMessage, setFailureMessage] = useState<string>();

  async function shareFile(
    { noun, mimeType }: Pick<FileFormat, 'noun' | 'mimeType'>,
    pendingFile: ExportedFile | Promise<ExportedFile>,
    anchorView: View | null,
  ): Promise<void> {
    setPendingMimeType(mimeType);
    setFailureMessage(undefined);
    try {
      const [file, anchor] = await Promise.all([pendingFile, measureAnchor(anchorView)]);
      await exporter.shareFile(file, { mimeType, anchor });
    } catch (error) {
      setFailureMessage(getShareFailureMessage(noun, error, fileStore.isDiskFull()));
    }
    setPendingMimeType(undefined);
  }

  async function encodeFile({ extension, encode }: FileFormat): Promise<ExportedFile> {
    await delay(RENDER_DELAY_MS);
    return exporter.createFile(getExportFileName(content.title, extension), encode(content));
  }

  return {
    pendingMimeType,
    failureMessage,
    sharePdf: (file, anchorView) =>
      shareFile({ noun: 'PDF', mimeType: PDF_MIME_TYPE }, file, anchorView),
    shareFormat: (format, anchorView) => shareFile(format, encodeFile(format), anchorView),
  };
}

async function measureAnchor(view: View | null): Promise<ShareOptions['anchor']> {
  if (!view) return undefined;
  return new Promise((resolve) => {
    view.measureInWindow((x, y, width, height) => resolve({ x, y, width, height }));
  });
}
