import { router } from 'expo-router';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Share from 'lucide-react-native/icons/share';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';

import { formatCount } from '@/src/chart/text';
import { ChartSettingsSheet } from '@/src/components/chart-settings/ChartSettingsSheet';
import { IconButton, ScreenHeader } from '@/src/components/controls';
import { PracticeButton } from '@/src/components/transport';
import { useEditor } from '@/src/context/editor-context';

export function EditorHeader(): ReactElement {
  const chartId = useEditor((state) => state.chartId);
  const title = useEditor((state) => state.content.title);
  const timeSig = useEditor((state) => state.content.timeSig);
  const measureCount = useEditor((state) => state.content.measureOrder.length);
  const [isSettingsOpen, setIsSettingsOpen] = useState(false);

  return (
    <ScreenHeader title={title} subtitle={`${timeSig} · ${formatCount(measureCount, 'measure')}`}>
      <PracticeButton />
      <IconButton
        icon={Maximize2}
        label="Stage view"
        onPress={() => router.navigate(`/chart/${chartId}/stage`)}
      />
      <IconButton
        icon={SlidersHorizontal}
        label="Chart settings"
        onPress={() => setIsSettingsOpen(true)}
      />
      <IconButton
        icon={Share}
        label="Export"
        onPress={() => router.navigate(`/chart/${chartId}/export`)}
      />
      <ChartSettingsSheet isOpen={isSettingsOpen} onClose={() => setIsSettingsOpen(false)} />
    </ScreenHeader>
  );
}
