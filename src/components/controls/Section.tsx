import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/src/theme';

import { AppText } from './AppText';

interface SectionProps extends PropsWithChildren {
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** A small upper-case label above a group of controls. */
export function Section({ label, style, children }: SectionProps): ReactElement {
  return (
    <View style={[styles.section, style]}>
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
