import { Group, Picture, type SkParagraphBuilder } from '@shopify/react-native-skia';
import { memo, type ReactElement } from 'react';

import type { PositionedSystem } from './staff-geometry';
import { STAFF_MARGIN } from './staff-layout';
import { getSystemPicture } from './system-picture';

interface SystemPictureProps extends PositionedSystem {
  paragraphBuilder: SkParagraphBuilder;
}

export const SystemPicture = memo(function SystemPicture({
  items,
  staffY,
  scale,
  paragraphBuilder,
}: SystemPictureProps): ReactElement {
  return (
    <Group transform={[{ translateX: STAFF_MARGIN }, { translateY: staffY }, { scale }]}>
      <Picture picture={getSystemPicture(items, paragraphBuilder)} />
    </Group>
  );
});
