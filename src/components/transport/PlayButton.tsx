import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { AppText } from '@/src/components/controls';
import { usePlaybackStatus, usePlayer, usePlayerState } from '@/src/context/player-context';
import { isRunning } from '@/src/playback/player';
import { colors } from '@/src/theme';

import { usePlayChart } from './TransportProvider';

const BUTTON_SIZE = 56;

/** Shows the beat number during the count-in. */
export function PlayButton(): ReactElement {
  const player = usePlayer();
  const playChart = usePlayChart();
  const isPlaying = isRunning(usePlaybackStatus());
  const countInBeat = usePlayerState((state) => state.countInBeat);
  const Icon = isPlaying ? Square : Play;

  return (
    <Pressable
      role="button"
      aria-label={isPlaying ? 'Stop' : 'Play'}
      onPress={() => (isPlaying ? player.stop() : playChart())}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      {countInBeat === null ? (
        <Icon size={24} color={colors.onAccent} fill={colors.onAccent} />
      ) : (
        <AppText variant="value" color="onAccent" allowFontScaling={false} style={styles.beat}>
          {countInBeat}
        </AppText>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BUTTON_SIZE / 2,
    backgroundColor: colors.accent,
  },
  pressed: { backgroundColor: colors.accentPressed },
  beat: { fontSize: 26 },
});
