import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';

import { ToolbarButton } from '@/src/components/controls';
import { useSettings } from '@/src/context/settings-context';

import { transportSettings } from './transport-settings';

export function LoopButton(): ReactElement {
  const [{ loop }, updateSettings] = useSettings(transportSettings);
  return (
    <ToolbarButton
      icon={Repeat}
      label="Loop"
      isOn={loop}
      onPress={() => updateSettings({ loop: !loop })}
    />
  );
}
