import { useFocusEffect } from 'expo-router';
import {
  createContext,
  useCallback,
  useEffect,
  useId,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AppState } from 'react-native';

import { useEditorStore } from '@/src/context/editor-context';
import { SourceKeyContext, usePlayer } from '@/src/context/player-context';
import { useSettings } from '@/src/context/settings-context';
import { usePracticeSettings } from '@/src/hooks/usePracticeSettings';
import { useRequiredContext } from '@/src/hooks/useRequiredContext';
import type { SoundMode } from '@/src/playback/mix';
import { getPracticeOptions } from '@/src/playback/practice-settings';
import type { LiveOptions } from '@/src/playback/scheduler';

import { transportSettings } from './transport-settings';

const PlayChartContext = createContext<(() => void) | null>(null);

interface TransportProviderProps extends PropsWithChildren {
  /** Defaults to the Editor's selected measure. A practice loop starts at its own first measure. */
  startMeasureIndex?: number;
  soundMode?: SoundMode;
}

/** Connects the open chart and the device settings to the player while its screen has focus. */
export function TransportProvider({
  startMeasureIndex,
  soundMode,
  children,
}: TransportProviderProps): ReactElement {
  const player = usePlayer();
  const sourceKey = useId();
  const editorStore = useEditorStore();
  const [{ loop, countIn, countInBars }] = useSettings(transportSettings);
  const [practice] = usePracticeSettings();
  const settingsRef = useRef({ loop, soundMode, practice });

  useEffect(() => {
    settingsRef.current = { loop, soundMode, practice };
  });

  // A new callback runs the cleanup and stops playback, so its identity must not be left to the compiler.
  useFocusEffect(
    useCallback(() => {
      player.prepareAudio();
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') player.prepareAudio();
      });
      return () => {
        subscription.remove();
        player.stop(sourceKey);
      };
    }, [player, sourceKey]),
  );

  function getOptions(): LiveOptions {
    const settings = settingsRef.current;
    const practiceOptions = getPracticeOptions(editorStore.getState(), settings.practice);
    return { loop: settings.loop, soundMode: settings.soundMode, ...practiceOptions };
  }

  function playChart(): void {
    const { selectedMeasureIndex } = editorStore.getState();
    void player.play(sourceKey, {
      startMeasureIndex:
        getOptions().loopRange?.startIndex ?? startMeasureIndex ?? selectedMeasureIndex,
      countInBars: countIn ? countInBars : 0,
      getContent: () => editorStore.getState().content,
      getOptions,
    });
  }

  return (
    <SourceKeyContext value={sourceKey}>
      <PlayChartContext value={playChart}>{children}</PlayChartContext>
    </SourceKeyContext>
  );
}

export function usePlayChart(): () => void {
  return useRequiredContext(PlayChartContext, 'TransportProvider');
}
