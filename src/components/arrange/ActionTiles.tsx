import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/controls';
import { colors, opacities, radii, sizes, spacing } from '@/src/theme';

export interface TileAction {
  label: string;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  icon: LucideIcon;
  onPress: () => void;
  isDestructive?: boolean;
  /** Disables the tile, and is its hint for screen readers. */
  disabledReason?: string;
}

interface ActionTilesProps {
  actions: readonly TileAction[];
  /** Puts each icon beside its label instead of above it. */
  isCompact?: boolean;
}

/** One row of equally wide buttons. */
export function ActionTiles({ actions, isCompact = false }: ActionTilesProps): ReactElement {
  return (
    <View style={styles.row}>
      {actions.map((action) => (
        <ActionTile key={action.label} {...action} isCompact={isCompact} />
      ))}
    </View>
  );
}

interface ActionTileProps extends TileAction {
  isCompact: boolean;
}

function ActionTile({
  label,
  accessibilityLabel,
  icon: Icon,
  onPress,
  isDestructive,
  disabledReason,
  isCompact,
}: ActionTileProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      disabled={disabledReason !== undefined}
      accessibilityHint={disabledReason}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.tile,
        isCompact && styles.compact,
        pressed && styles.pressed,
        disabledReason !== undefined && styles.disabled,
      ]}
    >
      <Icon
        size={isCompact ? sizes.smallIcon : sizes.icon}
        color={isDestructive ? colors.error : colors.accent}
        strokeWidth={1.75}
      />
      <AppText variant="description" numberOfLines={1} adjustsFontSizeToFit style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, maxHeight: 96, flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  compact: { flexDirection: 'row', gap: spacing.sm },
  label: { flexShrink: 1 },
  pressed: { backgroundColor: colors.cardRaised },
  disabled: { opacity: opacities.disabled },
});
