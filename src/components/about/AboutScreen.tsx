import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';

import { AppText, Card, Row, Screen, ScreenHeader, Section } from '@/src/components/controls';
import { colors, radii, sizes, spacing } from '@/src/theme';

const FONT_LICENCE = 'SIL Open Font License 1.1';

const CREDITS = [
  {
    label: 'Drum sounds',
    description:
      'Virtuosity Drums by Versilian Studios and Karoryfer, played by Austin McMahon. CC0 1.0.',
  },
  { label: 'Bravura', description: `Music font by Steinberg Media Technologies. ${FONT_LICENCE}.` },
  { label: 'Inter', description: `By the Inter Project Authors. ${FONT_LICENCE}.` },
  {
    label: 'JetBrains Mono',
    description: `By the JetBrains Mono Project Authors. ${FONT_LICENCE}.`,
  },
  { label: 'Lucide icons', description: 'By the Lucide contributors. ISC License.' },
];

export function AboutScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="About" />
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.identity}>
          <Image aria-hidden source={require('@/assets/images/icon.png')} style={styles.icon} />
          <AppText variant="title">Flamacue</AppText>
          <AppText variant="metadata" color="textSecondary">
            Version {Constants.expoConfig?.version}
          </AppText>
          <AppText color="textBody" style={styles.tagline}>
            A notepad for drummers. It works offline, with no ads and no purchases.
          </AppText>
        </View>
        <Section label="Credits">
          <Card>
            {CREDITS.map((credit) => (
              <Row key={credit.label} {...credit} />
            ))}
          </Card>
        </Section>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
  },
  identity: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.lg },
  icon: {
    width: 88,
    height: 88,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.sheet,
  },
  tagline: { maxWidth: 300, textAlign: 'center' },
});
