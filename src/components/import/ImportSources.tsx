import { getStringAsync } from 'expo-clipboard';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';

import { Card, Row } from '@/src/components/controls';
import { useServices } from '@/src/context/services-context';
import { ImportError } from '@/src/formats/import-result';
import { recognizeFile, recognizeText, type ImportSource } from '@/src/formats/import-source';
import type { ImportController } from '@/src/hooks/useImport';

interface ImportSourcesProps {
  controller: ImportController;
  /** Receives text from the clipboard or a file, which the user may want to correct. */
  onLoadText: (text: string) => void;
}

export function ImportSources({ controller, onLoadText }: ImportSourcesProps): ReactElement {
  const { state, startImport } = controller;
  const { documents } = useServices();
  const isLoading = state.status === 'loading';

  async function loadPickedFile(): Promise<ImportSource | null> {
    const document = await documents.pickDocument();
    const source = document && recognizeFile(document.bytes, document.name);
    if (source?.format === 'drumTab') onLoadText(source.text);
    return source;
  }

  async function loadClipboard(): Promise<ImportSource> {
    const text = await getStringAsync();
    // iOS also returns an empty string when the user denies pasting.
    if (text.trim() === '') {
      throw new ImportError('There’s nothing to paste. Copy a tab or a link, then try again.');
    }
    onLoadText(text);
    return recognizeText(text);
  }

  return (
    <Card>
      <Row
        icon={FolderOpen}
        label="Choose a file"
        description="Flamacue chart, MIDI file or drum tab"
        hasChevron
        isDisabled={isLoading}
        onPress={() => startImport('file', loadPickedFile)}
      />
      <Row
        icon={ClipboardPaste}
        label="Paste from clipboard"
        description="Drum tab or Groove Scribe link"
        hasChevron
        isDisabled={isLoading}
        onPress={() => startImport('clipboard', loadClipboard)}
      />
    </Card>
  );
}
