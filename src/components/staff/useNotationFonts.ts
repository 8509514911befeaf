import { loadData, Skia, type SkTypefaceFontProvider } from '@shopify/react-native-skia';
import { once } from 'es-toolkit';
import { useEffect, useState } from 'react';

import { fontAssets } from '@/src/theme';

/** Each face is registered as a family named after the display list's `fontStyle`. */
const FONT_SOURCES = {
  regular: fontAssets.Inter_400Regular,
  bold: fontAssets.Inter_700Bold,
  italic: fontAssets.Inter_400Regular_Italic,
};

const loadNotationFonts = once(async (): Promise<SkTypefaceFontProvider> => {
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
  return provider;
});

/** Returns the fonts for text on the staff, or null while they load. */
export function useNotationFonts(): SkTypefaceFontProvider | null {
  const [provider, setProvider] = useState<SkTypefaceFontProvider | null>(null);

  useEffect(() => {
    void loadNotationFonts().then(setProvider);
  }, []);

  return provider;
}
