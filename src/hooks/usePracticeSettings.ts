import { defineSettings, useSettings } from '@/src/context/settings-context';
import { practiceSettingsSchema, type PracticeSettings } from '@/src/playback/practice-settings';

const practiceSettings = defineSettings('practice', practiceSettingsSchema);

export function usePracticeSettings(): [
  PracticeSettings,
  (changes: Partial<PracticeSettings>) => void,
] {
  return useSettings(practiceSettings);
}
