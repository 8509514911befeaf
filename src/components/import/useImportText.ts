import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import { useConfirm } from '@/src/components/controls';

/** A native text input becomes unresponsive with more, so longer text is imported unseen. */
const MAX_SHOWN_TEXT_LENGTH = 30_000;

export interface ImportText {
  text: string;
  setTypedText: (text: string) => void;
  /** Shows clipboard or file text for correction, unless that would replace typed text. */
  showLoadedText: (text: string) => void;
}

/** Holds the text field's content, and asks before leaving the screen discards typed text. */
export function useImportText(): ImportText {
  const [{ text, isTyped }, setField] = useState({ text: '', isTyped: false });
  const hasTypedText = isTyped && text.trim() !== '';
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();

  usePreventRemove(hasTypedText, async ({ data: { action } }) => {
    // Adding the chart replaces this screen with the Editor.
    const canLeave =
      action.type === 'REPLACE' ||
      (await requestConfirmation({
        title: 'Discard this text?',
        message: 'It hasn’t been added to your library.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(action);
  });

  return {
    text,
    setTypedText: (typedText) => setField({ text: typedText, isTyped: true }),
    showLoadedText: (loadedText) => {
      if (hasTypedText) return;
      setField({
        text: loadedText.length > MAX_SHOWN_TEXT_LENGTH ? '' : loadedText,
        isTyped: false,
      });
    },
  };
}
