import type { ReactElement } from 'react';

import { SegmentedControl, type Segment } from '@/src/components/controls';
import { useSettings } from '@/src/context/settings-context';
import type { PaperSize } from '@/src/engraving/paper';

import { exportSettings } from './export-settings';

const SEGMENTS: readonly Segment<PaperSize>[] = [
  { value: 'a4', label: 'A4' },
  { value: 'letter', label: 'Letter' },
];

export function PaperSizePicker(): ReactElement {
  const [settings, updateSettings] = useSettings(exportSettings);
  return (
    <SegmentedControl
      label="Paper size"
      segments={SEGMENTS}
      value={settings.paperSize}
      onChange={(paperSize) => updateSettings({ paperSize })}
    />
  );
}
