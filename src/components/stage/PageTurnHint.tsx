import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/src/components/controls';
import { usePlaybackStatus } from '@/src/context/player-context';
import { useSettings } from '@/src/context/settings-context';
import { spacing } from '@/src/theme';

import { stageSettings } from './stage-settings';

export const PAGE_TURN_HINT =
  'Tap the music to turn the page, or its left edge to go back. Hold a measure to make Play start there.';

/** Explains the gestures, which have no visible control, until it is dismissed. */
export function PageTurnHint(): ReactNode {
  const [{ isHintDismissed }, updateSettings] = useSettings(stageSettings);
  const status = usePlaybackStatus();
  if (isHintDismissed || status !== 'stopped') return null;

  return (
    <Banner
      tone="info"
      message={PAGE_TURN_HINT}
      action={{ label: 'Got it', onPress: () => updateSettings({ isHintDismissed: true }) }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { margin: spacing.sm },
});
