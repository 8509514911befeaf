import { loadData, Skia, type SkParagraphBuilder } from '@shopify/react-native-skia';
import { once } from 'es-toolkit';
import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';

import { fontAssets } from '@/src/theme';

/** Each face is registered as a family named after the display list's `fontStyle`. */
const FONT_SOURCES = {
  regular: fontAssets.Inter_400Regular,
  bold: fontAssets.Inter_700Bold,
  italic: fontAssets.Inter_400Regular_Italic,
};

// One builder serves all text: each native builder reports 1 MB to the garbage collector.
const builderStore = createStore<{ builder?: SkParagraphBuilder }>(() => ({}));

const loadParagraphBuilder = once(async (): Promise<void> => {
  const provider = Skia.TypefaceFontProvider.Make();
  // Text in a face that fails to load falls back to the system font.
  await Promise.allSettled(
    Object.entries(FONT_SOURCES).map(async ([family, source]) => {
      const typeface = await loadData(source, (data) =>
        Skia.Typeface.MakeFreeTypeFaceFromData(data),
      );
      if (typeface) provider.registerFont(typeface, family);
    }),
  );
  builderStore.setState({ builder: Skia.ParagraphBuilder.Make({}, provider) });
});

/** Returns the builder for text on the staff, or undefined while its fonts load. */
export function useParagraphBuilder(): SkParagraphBuilder | undefined {
  useEffect(() => void loadParagraphBuilder(), []);
  return useStore(builderStore, (state) => state.builder);
}
