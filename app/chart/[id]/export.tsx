import type { ReactElement } from 'react';

import { ExportScreen } from '@/src/components/export/ExportScreen';

export default function ExportRoute(): ReactElement {
  return <ExportScreen />;
}
