import type { ReactElement } from 'react';
import { Keyboard, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner, Button, ScreenHeader, TextField } from '@/src/components/controls';
import { recognizeText } from '@/src/formats/import-source';
import type { ImportController } from '@/src/hooks/useImport';
import { useKeyboardHeight } from '@/src/hooks/useKeyboardHeight';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import { spacing } from '@/src/theme';

import { ImportSources } from './ImportSources';
import { panelStyles } from './panel-styles';
import type { ImportText } from './useImportText';

const EXAMPLE_TAB =
  'For example:\n\nHH|x-x-x-x-x-x-x-x-|\nSD|----o-------o---|\nBD|o-------o-o-----|';

interface ImportFormProps {
  controller: ImportController;
  field: ImportText;
}

export function ImportForm({ controller, field }: ImportFormProps): ReactElement {
  const { state, startImport, resetImport } = controller;
  const { isLandscape } = useScreenLayout();
  const keyboardOverlap = Math.max(0, useKeyboardHeight() - useSafeAreaInsets().bottom);
  const isLoading = state.status === 'loading';
  const failure = state.status === 'failed' ? state : undefined;

  function previewText(): void {
    Keyboard.dismiss();
    startImport('field', async () => recognizeText(field.text));
  }

  function changeText(text: string): void {
    field.setTypedText(text);
    if (failure) resetImport();
  }

  const textField = (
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
  );
  return (
    <View style={[panelStyles.fill, { paddingBottom: keyboardOverlap }]}>
      <ScreenHeader title="Import" />
      <View style={panelStyles.columns}>
        {isLandscape && (
          <ScrollView style={panelStyles.fill} contentContainerStyle={panelStyles.content}>
            {textField}
          </ScrollView>
        )}
        <View style={isLandscape ? panelStyles.sidePanel : panelStyles.fill}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={panelStyles.content}
          >
            {(isLandscape || keyboardOverlap === 0) && (
              <ImportSources controller={controller} onLoadText={field.showLoadedText} />
            )}
            {failure && failure.origin !== 'field' && (
              <Banner tone="error" message={failure.message} />
            )}
            {!isLandscape && textField}
          </ScrollView>
          <View style={panelStyles.actions}>
            <Button
              label="Preview"
              isBusy={isLoading}
              isDisabled={!isLoading && field.text.trim() === ''}
              onPress={previewText}
              style={panelStyles.fill}
            />
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    paddingTop: spacing.md,
    // The theme's monospace font joins "|-" into a ligature, which iOS cannot turn off.
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    fontSize: 13,
    lineHeight: 19,
    textAlignVertical: 'top',
  },
});
