import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/src/components/controls';
import {
  AudioFailureBanner,
  PracticeIndicator,
  TransportProvider,
} from '@/src/components/transport';
import { useSettings } from '@/src/context/settings-context';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import { acquireWakeLock } from '@/src/services/keep-awake';

import { PageTurnHint } from './PageTurnHint';
import { stageSettings } from './stage-settings';
import { StageHeader } from './StageHeader';
import { StageStaff } from './StageStaff';
import { StageToolbar } from './StageToolbar';
import { useStartMeasure } from './useStartMeasure';

/** Notation only. Play starts from the top, whatever the Editor has selected. */
export function StageScreen(): ReactElement {
  const [{ soundMode }] = useSettings(stageSettings);
  const { isLandscape } = useScreenLayout();
  const [startMeasureIndex, toggleStartMeasure] = useStartMeasure();

  useEffect(() => acquireWakeLock(), []);

  return (
    <TransportProvider startMeasureIndex={startMeasureIndex ?? 0} soundMode={soundMode}>
      <Screen>
        <View style={[styles.fill, isLandscape && styles.landscape]}>
          <View style={styles.fill}>
            <StageHeader />
            <AudioFailureBanner />
            <StageStaff
              startMeasureIndex={startMeasureIndex}
              onLongPressMeasure={toggleStartMeasure}
            />
            <PageTurnHint />
            <PracticeIndicator />
          </View>
          <StageToolbar isVertical={isLandscape} startMeasureIndex={startMeasureIndex ?? 0} />
        </View>
      </Screen>
    </TransportProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  landscape: { flexDirection: 'row' },
});
