import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';

import { ToolbarButton, useToast } from '@/src/components/controls';
import { useSettings } from '@/src/context/settings-context';
import { playSelectionHaptic } from '@/src/services/haptics';

import { transportSettings } from './transport-settings';

const LENGTHS = {
  1: { label: 'Count-in', name: 'One-bar count-in', otherBarCount: 2 },
  2: { label: 'Count ×2', name: 'Two-bar count-in', otherBarCount: 1 },
} as const;

export function CountInButton(): ReactElement {
  const [{ countIn, countInBars }, updateSettings] = useSettings(transportSettings);
  const showToast = useToast();
  const { label, name, otherBarCount } = LENGTHS[countInBars];

  function switchLength(): void {
    playSelectionHaptic();
    updateSettings({ countIn: true, countInBars: otherBarCount });
    showToast(LENGTHS[otherBarCount].name);
  }

  return (
    <ToolbarButton
      icon={Timer}
      label={label}
      accessibilityLabel="Count-in"
      accessibilityHint={`${name}. Long press to change its length.`}
      isOn={countIn}
      onPress={() => updateSettings({ countIn: !countIn })}
      onLongPress={switchLength}
    />
  );
}
