import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/src/theme';

import { AppText } from './AppText';

interface SectionProps extends PropsWithChildren {
  label: string;
}

/** A small upper-case label above a group of controls. */
export function Section({ label, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
