import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { setBpm } from '@/src/chart/edits/settings';
import { ToolbarButton } from '@/src/components/controls';
import { TempoDial } from '@/src/components/tempo/TempoDial';
import {
  CountInButton,
  LoopButton,
  PlayButton,
  PracticeIndicator,
} from '@/src/components/transport';
import { selectCanRedo, selectCanUndo, useEditor } from '@/src/context/editor-context';
import { colors, sizes, spacing } from '@/src/theme';

interface ToolbarProps {
  onOpenMeasureMenu: () => void;
}

export function Toolbar({ onOpenMeasureMenu }: ToolbarProps): ReactElement {
  const canUndo = useEditor(selectCanUndo);
  const canRedo = useEditor(selectCanRedo);
  const undo = useEditor((state) => state.undo);
  const redo = useEditor((state) => state.redo);
  const chartBpm = useEditor((state) => state.content.bpm);
  const applyEdit = useEditor((state) => state.applyEdit);

  function changeTempo(bpm: number, dragKey?: symbol): void {
    applyEdit('Change tempo', (content) => setBpm(content, bpm), { mergeKey: dragKey });
  }

  return (
    <View style={styles.toolbar}>
      <PracticeIndicator />
      <View role="toolbar" style={styles.controls}>
        <ToolbarButton icon={Undo2} label="Undo" isDisabled={!canUndo} onPress={undo} />
        <ToolbarButton icon={Redo2} label="Redo" isDisabled={!canRedo} onPress={redo} />
        <ToolbarButton
          icon={Ellipsis}
          label="Measure"
          accessibilityLabel="Measure menu"
          onPress={onOpenMeasureMenu}
        />
        <View style={styles.roundControl}>
          <PlayButton />
        </View>
        <View style={styles.roundControl}>
          <TempoDial bpm={chartBpm} onChange={changeTempo} />
        </View>
        <LoopButton />
        <CountInButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.divider },
  controls: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingVertical: spacing.xs + 2,
  },
  roundControl: { flexGrow: 1, alignItems: 'center' },
});
