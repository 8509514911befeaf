import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/src/hooks/useRequiredContext';
import {
  createPlayer,
  isRunning,
  type PlaybackStatus,
  type Player,
  type PlayerState,
  type Playhead,
} from '@/src/playback/player';
import { acquireWakeLock } from '@/src/services/keep-awake';

import { useServices } from './services-context';

/**
 * The default source key of the hooks below. Each screen has its own, so the Editor does not render
 * for the playback of the stage view that covers it.
 */
export const SourceKeyContext = createContext<string | undefined>(undefined);

const PlayerContext = createContext<Player | null>(null);

export function PlayerProvider({ children }: PropsWithChildren): ReactElement {
  const { audio } = useServices();
  const [player] = useState(() => createPlayer(audio));
  const isPlaying = useStore(player.store, (state) => isRunning(state.status));

  useEffect(() => {
    const unsubscribe = audio.subscribeToInterruptions(player.suspend);
    return () => {
      unsubscribe();
      player.suspend();
    };
  }, [audio, player]);

  useEffect(() => (isPlaying ? acquireWakeLock() : undefined), [isPlaying]);

  return <PlayerContext value={player}>{children}</PlayerContext>;
}

export function usePlayer(): Player {
  return useRequiredContext(PlayerContext, 'PlayerProvider');
}

function useSourceKey(explicitKey: string | undefined): string | undefined {
  const screenKey = useContext(SourceKeyContext);
  return explicitKey ?? screenKey;
}

/** Selects from the state of one source, which reads as stopped while another one plays. */
export function usePlayerState<Selection>(
  selector: (state: PlayerState) => Selection,
  explicitKey?: string,
): Selection {
  const sourceKey = useSourceKey(explicitKey);
  const { store } = usePlayer();
  return useStore(store, (state) =>
    selector(state.sourceKey === sourceKey ? state : store.getInitialState()),
  );
}

export function usePlaybackStatus(sourceKey?: string): PlaybackStatus {
  return usePlayerState((state) => state.status, sourceKey);
}

/** Just after an edit has removed measures, the index can be beyond the end of the chart. */
export function usePlayingMeasureIndex(): number | null {
  return usePlayerState((state) => state.measureIndex);
}

/** The sounding slot of one source. It changes without a React render. */
export function usePlayhead(explicitKey?: string): SharedValue<Playhead | null> {
  const sourceKey = useSourceKey(explicitKey);
  const { store, playheadStore } = usePlayer();
  const playhead = useSharedValue<Playhead | null>(null);

  useEffect(() => {
    function updatePlayhead(): void {
      playhead.set(store.getState().sourceKey === sourceKey ? playheadStore.getState() : null);
    }
    updatePlayhead();
    return playheadStore.subscribe(updatePlayhead);
  }, [playhead, playheadStore, sourceKey, store]);

  return playhead;
}
