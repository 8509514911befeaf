import { useEffect, useState } from 'react';

import type { CreateId } from '@/src/chart/model';
import { useServices } from '@/src/context/services-context';
import { ImportError, type ImportResult } from '@/src/formats/import-result';
import { importSource, recognizeFile, type ImportSource } from '@/src/formats/import-source';

const READ_FAILURE_MESSAGES = {
  file: 'This file couldn’t be read. Save it to this device, then choose it here.',
  clipboard: 'The clipboard couldn’t be read. Paste into the field below instead.',
  field: 'This text couldn’t be read.',
};

/** Where the input came from, which decides where its error is shown. */
type ImportOrigin = keyof typeof READ_FAILURE_MESSAGES;

/** Resolves null when the user cancels. */
type LoadSource = () => Promise<ImportSource | null>;

type ImportState =
  | { status: 'idle' | 'loading' }
  | { status: 'failed'; origin: ImportOrigin; message: string }
  | { status: 'imported'; source: ImportSource; result: ImportResult };

export interface ImportController {
  state: ImportState;
  startImport: (origin: ImportOrigin, loadSource: LoadSource) => void;
  resetImport: () => void;
}

/** Runs one import at a time, starting with `documentUri` when another app opened a file. */
export function useImport(documentUri: string | undefined): ImportController {
  const { createId, documents } = useServices();
  const [state, setState] = useState<ImportState>({ status: documentUri ? 'loading' : 'idle' });

  useEffect(() => {
    if (!documentUri) return;
    const loadDocument = (): Promise<ImportSource> =>
      documents.openDocument(documentUri).then(({ bytes, name }) => recognizeFile(bytes, name));
    void runImport('file', loadDocument, createId).then(setState);
  }, [createId, documents, documentUri]);

  return {
    state,
    startImport: (origin, loadSource) => {
      setState({ status: 'loading' });
      void runImport(origin, loadSource, createId).then(setState);
    },
    resetImport: () => setState({ status: 'idle' }),
  };
}

async function runImport(
  origin: ImportOrigin,
  loadSource: LoadSource,
  createId: CreateId,
): Promise<ImportState> {
  try {
    const source = await loadSource();
    if (!source) return { status: 'idle' };
    return { status: 'imported', source, result: importSource(source, createId) };
  } catch (error) {
    const message = error instanceof ImportError ? error.message : READ_FAILURE_MESSAGES[origin];
    return { status: 'failed', origin, message };
  }
}
