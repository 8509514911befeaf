import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/src/components/controls';
import { usePlayer } from '@/src/context/player-context';
import { spacing } from '@/src/theme';

export function AudioFailureBanner(): ReactNode {
  const player = usePlayer();
  const hasFailed = useStore(player.store, (state) => state.status === 'failed');
  if (!hasFailed) return null;

  return (
    <Banner
      message="The sound couldn’t start. End any call, then press Play again."
      action={{ label: 'Dismiss', onPress: () => player.stop() }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { margin: spacing.sm },
});
