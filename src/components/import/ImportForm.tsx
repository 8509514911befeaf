import { getStringAsync } from 'expo-clipboard';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';
import { Keyboard, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Banner,
  Button,
  Card,
  Footer,
  Row,
  ScreenHeader,
  TextField,
} from '@/src/components/controls';
import { useServices } from '@/src/context/services-context';
import { ImportError } from '@/src/formats/import-result';
import { recognizeFile, recognizeText, type ImportSource } from '@/src/formats/import-source';
import type { ImportController } from '@/src/hooks/useImport';
import { useKeyboardHeight } from '@/src/hooks/useKeyboardHeight';
import { sizes, spacing } from '@/src/theme';

import type { ImportText } from './useImportText';

const EXAMPLE_TAB =
  'For example:\n\nHH|x-x-x-x-x-x-x-x-|\nSD|----o-------o---|\nBD|o-------o-o-----|';

interface ImportFormProps {
  controller: ImportController;
  field: ImportText;
}

export function ImportForm({ controller, field }: ImportFormProps): ReactElement {
  const { state, startImport, resetImport } = controller;
  const { documents } = useServices();
  const keyboardOverlap = Math.max(0, useKeyboardHeight() - useSafeAreaInsets().bottom);
  const isLoading = state.status === 'loading';
  const failure = state.status === 'failed' ? state : undefined;

  async function loadPickedFile(): Promise<ImportSource | null> {
    const document = await documents.pickDocument();
    return document && recognizeFile(document.bytes, document.name);
  }

  async function loadClipboard(): Promise<ImportSource> {
    const text = await getStringAsync();
    // iOS also returns an empty string when the user denies pasting.
    if (text.trim() === '') {
      throw new ImportError('There’s nothing to paste. Copy a tab or a link, then try again.');
    }
    field.showPastedText(text);
    return recognizeText(text);
  }

  function previewText(): void {
    Keyboard.dismiss();
    startImport('field', async () => recognizeText(field.text));
  }

  function changeText(text: string): void {
    field.setTypedText(text);
    if (failure) resetImport();
  }

  return (
    <View style={[styles.form, { paddingBottom: keyboardOverlap }]}>
      <ScreenHeader title="Import" />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {keyboardOverlap === 0 && (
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
        )}
        {failure && failure.origin !== 'field' && <Banner tone="error" message={failure.message} />}
        <TextField
          label="Tab or link"
          value={field.text}
          onChangeText={changeText}
          errorMessage={failure?.origin === 'field' ? failure.message : undefined}
          placeholder={EXAMPLE_TAB}
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          style={styles.input}
        />
      </ScrollView>
      <Footer>
        <Button
          label="Preview"
          isBusy={isLoading}
          isDisabled={!isLoading && field.text.trim() === ''}
          onPress={previewText}
        />
      </Footer>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1 },
  content: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  input: {
    height: 176,
    paddingTop: spacing.md,
    // The theme's monospace font joins "|-" into a ligature, which iOS cannot turn off.
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    fontSize: 13,
    lineHeight: 19,
    textAlignVertical: 'top',
  },
});
