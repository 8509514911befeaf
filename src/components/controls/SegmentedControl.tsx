import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { playSelectionHaptic } from '@/src/services/haptics';
import { colors, maxFontScales, opacities, radii, sizes } from '@/src/theme';

import { AppText } from './AppText';
import { useToast } from './ToastProvider';

export interface Segment<Value> {
  value: Value;
  label: string;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  /** Disables the segment; a tap on it shows this text. */
  disabledReason?: string;
}

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  segments: readonly Segment<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** `value` is monospace, for numbers; `chip` is for words. */
  textVariant?: 'value' | 'chip';
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  label,
  segments,
  value,
  onChange,
  textVariant = 'value',
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const showToast = useToast();

  function selectSegment(segment: Segment<Value>): void {
    if (segment.disabledReason) {
      showToast(segment.disabledReason);
    } else if (segment.value !== value) {
      playSelectionHaptic();
      onChange(segment.value);
    }
  }

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const isDisabled = segment.disabledReason !== undefined;
        return (
          <Pressable
            key={segment.label}
            role="radio"
            aria-label={segment.accessibilityLabel ?? segment.label}
            aria-checked={isSelected}
            aria-disabled={isDisabled}
            accessibilityHint={segment.disabledReason}
            onPress={() => selectSegment(segment)}
            style={[styles.segment, isDisabled && styles.disabled]}
          >
            {({ pressed }) => (
              <View
                aria-disabled={isDisabled}
                style={[styles.face, pressed && styles.pressed, isSelected && styles.selected]}
              >
                <AppText
                  variant={textVariant}
                  color={isSelected ? 'onAccent' : 'textSecondary'}
                  numberOfLines={1}
                  maxFontSizeMultiplier={maxFontScales.bar}
                  adjustsFontSizeToFit
                >
                  {segment.label}
                </AppText>
              </View>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.chip, backgroundColor: colors.control },
  segment: { flex: 1, minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, padding: 3 },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.segment,
  },
  pressed: { backgroundColor: colors.pressedOverlay },
  selected: { backgroundColor: colors.accent },
  disabled: { opacity: opacities.disabled },
});
