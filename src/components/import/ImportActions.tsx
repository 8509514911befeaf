import { router } from 'expo-router';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChartContent } from '@/src/chart/model';
import { Button } from '@/src/components/controls';
import { useRepository } from '@/src/context/library-context';
import { usePreviewPlayback } from '@/src/hooks/usePreviewPlayback';

import { panelStyles } from './panel-styles';

interface ImportActionsProps {
  content: ChartContent;
  playbackKey: string;
  canAdd: boolean;
}

export function ImportActions({ content, playbackKey, canAdd }: ImportActionsProps): ReactElement {
  const [isAdded, setIsAdded] = useState(false);
  const repository = useRepository();
  const { isPlaying, togglePlayback } = usePreviewPlayback(playbackKey);

  function addChart(): void {
    setIsAdded(true);
    router.replace(`/chart/${repository.createChart(content)}`);
  }

  return (
    <View style={panelStyles.actions}>
      <Button
        label={isPlaying ? 'Stop' : 'Play'}
        icon={isPlaying ? CircleStop : CirclePlay}
        variant="secondary"
        onPress={() => togglePlayback(content)}
        style={styles.playButton}
      />
      <Button
        label="Add to library"
        isDisabled={!canAdd || isAdded}
        onPress={addChart}
        style={panelStyles.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  playButton: { minWidth: 112 },
});
