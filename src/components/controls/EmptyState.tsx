import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/src/theme';

import { AppText } from './AppText';

interface EmptyStateProps extends PropsWithChildren {
  title: string;
  message: string;
  icon?: LucideIcon;
  illustration?: ReactNode;
}

/** Fills its parent with a centred message. `children` are the actions under it. */
export function EmptyState({
  title,
  message,
  icon: Icon,
  illustration,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <ScrollView
      contentContainerStyle={styles.container}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
    >
      {illustration}
      {Icon && (
        <View style={styles.iconTile}>
          <Icon size={28} color={colors.accent} strokeWidth={1.5} />
        </View>
      )}
      <AppText role="heading" variant="title" style={styles.text}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.text}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  iconTile: {
    padding: spacing.lg,
    marginBottom: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  text: { maxWidth: 300, textAlign: 'center' },
  actions: { gap: spacing.sm, marginTop: spacing.md },
});
