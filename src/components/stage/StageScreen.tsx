import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen, useToast } from '@/src/components/controls';
import {
  AudioFailureBanner,
  PracticeIndicator,
  TransportProvider,
} from '@/src/components/transport';
import { useEditor } from '@/src/context/editor-context';
import { useSettings } from '@/src/context/settings-context';
import { useLoopRange } from '@/src/hooks/useLoopRange';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import { playSelectionHaptic } from '@/src/services/haptics';
import { acquireWakeLock } from '@/src/services/keep-awake';

import { stageSettings } from './stage-settings';
import { StageHeader } from './StageHeader';
import { StageStaff } from './StageStaff';
import { StageToolbar } from './StageToolbar';

/** Notation only. Play starts from the top, whatever the Editor has selected. */
export function StageScreen(): ReactElement {
  const measureOrder = useEditor((state) => state.content.measureOrder);
  const [{ soundMode }] = useSettings(stageSettings);
  const { isLandscape } = useScreenLayout();
  const hasLoopRange = useLoopRange() !== undefined;
  const showToast = useToast();
  const [startMeasureId, setStartMeasureId] = useState<string>();
  const foundIndex = measureOrder.findIndex((measureId) => measureId === startMeasureId);
  const startMeasureIndex = foundIndex === -1 || hasLoopRange ? null : foundIndex;

  useEffect(() => acquireWakeLock('stage'), []);

  function chooseStartMeasure(measureIndex: number): void {
    if (hasLoopRange) return showToast('Turn off the loop in Practice to start from here');
    playSelectionHaptic();
    setStartMeasureId(measureOrder[measureIndex]);
    showToast(`Play starts at measure ${measureIndex + 1}`);
  }

  return (
    <TransportProvider startMeasureIndex={startMeasureIndex ?? 0} soundMode={soundMode}>
      <Screen>
        <View style={[styles.fill, isLandscape && styles.landscape]}>
          <View style={styles.fill}>
            <StageHeader />
            <AudioFailureBanner />
            <StageStaff
              startMeasureIndex={startMeasureIndex}
              onLongPressMeasure={chooseStartMeasure}
            />
            <PracticeIndicator />
          </View>
          <StageToolbar isVertical={isLandscape} />
        </View>
      </Screen>
    </TransportProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  landscape: { flexDirection: 'row' },
});
