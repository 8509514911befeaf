import type { ReactElement } from 'react';

import { StageScreen } from '@/src/components/stage/StageScreen';

export default function StageRoute(): ReactElement {
  return <StageScreen />;
}
