import Eraser from 'lucide-react-native/icons/eraser';
import ListMusic from 'lucide-react-native/icons/list-music';
import Pointer from 'lucide-react-native/icons/pointer';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/controls';
import { playSelectionHaptic } from '@/src/services/haptics';
import { colors, sizes } from '@/src/theme';

import { PadGlyph } from './grid/PadGlyph';
import { useGrid } from './state/grid-context';
import type { Tool } from './state/tools';

const ICON_SIZE = sizes.smallIcon;
const LINE_ICON_PROPS = { size: ICON_SIZE, color: colors.text, strokeWidth: 1.75 };

const TOOLS: readonly { tool: Tool; label: string; icon: ReactElement }[] = [
  { tool: 'tap', label: 'Tap', icon: <Pointer {...LINE_ICON_PROPS} color={colors.padNormal} /> },
  {
    tool: 'accent',
    label: 'Accent',
    icon: <PadGlyph name="accent" size={ICON_SIZE} color={colors.padAccent} />,
  },
  {
    tool: 'ghost',
    label: 'Ghost',
    icon: <PadGlyph name="ghost" size={ICON_SIZE} color={colors.padGhostGlyph} />,
  },
  {
    tool: 'flam',
    label: 'Flam',
    icon: <PadGlyph name="flam" size={ICON_SIZE} color={colors.padFlam} />,
  },
  {
    tool: 'rim',
    label: 'Rim',
    icon: <PadGlyph name="rim" size={ICON_SIZE} color={colors.padRim} />,
  },
  { tool: 'erase', label: 'Erase', icon: <Eraser {...LINE_ICON_PROPS} /> },
];

interface ToolStripProps {
  onOpenGrooves: () => void;
}

export function ToolStrip({ onOpenGrooves }: ToolStripProps): ReactElement {
  const currentTool = useGrid((state) => state.tool);
  const setTool = useGrid((state) => state.setTool);

  function selectTool(tool: Tool): void {
    playSelectionHaptic();
    setTool(tool);
  }

  return (
    <View style={styles.strip}>
      <View role="radiogroup" aria-label="Tool" style={styles.tools}>
        {TOOLS.map(({ tool, label, icon }) => (
          <StripButton
            key={tool}
            label={label}
            icon={icon}
            isSelected={tool === currentTool}
            onPress={() => selectTool(tool)}
          />
        ))}
      </View>
      <StripButton
        label="Grooves"
        icon={<ListMusic {...LINE_ICON_PROPS} />}
        onPress={onOpenGrooves}
      />
    </View>
  );
}

interface StripButtonProps {
  label: string;
  icon: ReactElement;
  /** Makes the button a radio button. */
  isSelected?: boolean;
  onPress: () => void;
}

function StripButton({ label, icon, isSelected, onPress }: StripButtonProps): ReactElement {
  const isRadio = isSelected !== undefined;
  return (
    <Pressable
      role={isRadio ? 'radio' : 'button'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        isRadio && styles.divided,
        pressed && styles.pressed,
        isSelected && styles.selected,
      ]}
    >
      {icon}
      <AppText
        variant="smallLabel"
        color={isSelected ? 'accent' : 'textSecondary'}
        allowFontScaling={false}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  strip: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    flexDirection: 'row',
  },
  tools: { flex: TOOLS.length, flexDirection: 'row' },
  button: {
    flex: 1,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  divided: { borderRightWidth: StyleSheet.hairlineWidth, borderRightColor: colors.divider },
  pressed: { backgroundColor: colors.pressedOverlay },
  selected: { backgroundColor: colors.accentTint },
  label: { fontSize: 9, letterSpacing: 0.2 },
});
