import Drum from 'lucide-react-native/icons/drum';
import Metronome from 'lucide-react-native/icons/metronome';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';

import { ToolbarButton } from '@/src/components/controls';
import { useSettings } from '@/src/context/settings-context';

import { stageSettings } from './stage-settings';

const SOUND_MODES = {
  kit: { icon: Drum, label: 'Kit', nextMode: 'click' },
  click: { icon: Metronome, label: 'Click', nextMode: 'silent' },
  silent: { icon: VolumeX, label: 'Silent', nextMode: 'kit' },
} as const;

export function SoundButton(): ReactElement {
  const [{ soundMode }, updateSettings] = useSettings(stageSettings);
  const { icon, label, nextMode } = SOUND_MODES[soundMode];

  return (
    <ToolbarButton
      icon={icon}
      label={label}
      accessibilityLabel={`Sound: ${label}`}
      accessibilityHint={`Switches to ${SOUND_MODES[nextMode].label}`}
      isActive={soundMode !== 'silent'}
      onPress={() => updateSettings({ soundMode: nextMode })}
    />
  );
}
