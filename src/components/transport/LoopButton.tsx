import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';

import { ToolbarButton, useToast } from '@/src/components/controls';
import { useSettings } from '@/src/context/settings-context';
import { useLoopRange } from '@/src/hooks/useLoopRange';
import { usePracticeSettings } from '@/src/hooks/usePracticeSettings';

import { transportSettings } from './transport-settings';

/** Its light is also on while a practice setting makes playback loop. */
export function LoopButton(): ReactElement {
  const [{ loop }, updateSettings] = useSettings(transportSettings);
  const [{ trainer }] = usePracticeSettings();
  const loopRange = useLoopRange();
  const showToast = useToast();

  function toggleLoop(): void {
    if (loopRange) showToast('To stop looping, turn off Loop measures in Practice');
    else if (trainer) showToast('To stop looping, turn off Speed trainer in Practice');
    else updateSettings({ loop: !loop });
  }

  const isLooping = loop || loopRange !== undefined || trainer !== null;
  return <ToolbarButton icon={Repeat} label="Loop" isOn={isLooping} onPress={toggleLoop} />;
}
