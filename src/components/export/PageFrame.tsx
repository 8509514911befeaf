import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/controls';
import { useSettings } from '@/src/context/settings-context';
import { PAPER_SIZES, type PaperSize } from '@/src/engraving/paper';
import { useLayoutSize, type Size } from '@/src/hooks/useLayoutSize';
import { radii, spacing } from '@/src/theme';

import { exportSettings } from './export-settings';

/** A page that would be narrower than this when shown whole fills the width and scrolls. */
const MIN_READABLE_WIDTH = 240;
const CAPTION_HEIGHT = 28;

interface PageFrameProps extends PropsWithChildren {
  pageCount: number;
  caption: string;
}

/** A viewport in the shape of the chosen paper, with a caption under it. */
export function PageFrame({ pageCount, caption, children }: PageFrameProps): ReactElement {
  const [{ paperSize }] = useSettings(exportSettings);
  const [availableSize, handleLayout] = useLayoutSize();
  return (
    <View role="group" aria-label="PDF preview" onLayout={handleLayout} style={styles.container}>
      {availableSize && (
        <>
          <View style={[styles.viewport, fitPages(availableSize, paperSize, pageCount)]}>
            {children}
          </View>
          <AppText aria-live="polite" variant="metadata" color="textSecondary">
            {caption}
          </AppText>
        </>
      )}
    </View>
  );
}

function fitPages(availableSize: Size, paperSize: PaperSize, pageCount: number): Size {
  const aspectRatio = PAPER_SIZES[paperSize].width / PAPER_SIZES[paperSize].height;
  const wholePageWidth = (availableSize.height - CAPTION_HEIGHT) * aspectRatio;
  const isReadable = wholePageWidth >= MIN_READABLE_WIDTH;
  const width = isReadable ? Math.min(availableSize.width, wholePageWidth) : availableSize.width;
  return { width, height: Math.min(availableSize.height, (pageCount * width) / aspectRatio) };
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', gap: spacing.md },
  viewport: { flexShrink: 1, borderRadius: radii.badge, overflow: 'hidden' },
});
