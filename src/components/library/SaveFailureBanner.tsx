import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from '@/src/components/controls';
import { useLibrary, useRepository } from '@/src/context/library-context';
import type { SaveFailure } from '@/src/storage/storage-error';

const MESSAGES: Record<SaveFailure, string> = {
  diskFull:
    'Not enough space to save. Free some space, and keep Flamacue open to keep your changes.',
  writeFailed: 'Your changes are not saved yet. Keep Flamacue open while it tries again.',
};

interface SaveFailureBannerProps {
  style?: StyleProp<ViewStyle>;
}

export function SaveFailureBanner({ style }: SaveFailureBannerProps): ReactNode {
  const repository = useRepository();
  const saveFailure = useLibrary((state) => state.saveFailure);
  if (!saveFailure) return null;
  return (
    <Banner
      tone="error"
      message={MESSAGES[saveFailure]}
      action={{ label: 'Retry', onPress: repository.flush }}
      style={style}
    />
  );
}
