import type { ReactElement } from 'react';

import { useImport } from '@/src/hooks/useImport';

import { ImportForm } from './ImportForm';
import { ImportPreview } from './ImportPreview';
import { useImportText } from './useImportText';

interface ImportFlowProps {
  /** A file that another app opened. */
  documentUri: string | undefined;
}

export function ImportFlow({ documentUri }: ImportFlowProps): ReactElement {
  const controller = useImport(documentUri);
  const field = useImportText();
  const { state, resetImport } = controller;

  if (state.status !== 'imported') return <ImportForm controller={controller} field={field} />;
  return <ImportPreview source={state.source} initialResult={state.result} onBack={resetImport} />;
}
