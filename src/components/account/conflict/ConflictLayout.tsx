import { compact } from 'es-toolkit';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Footer, SheetBody } from '@/src/components/controls';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import { sizes, spacing } from '@/src/theme';

import type { Side } from './chart-diff';
import { VersionCard } from './VersionCard';

interface Choice {
  label: string;
  variant?: 'secondary' | 'destructive';
  onPress: () => void;
}

interface Version {
  side: Side;
  updatedAt: string;
  preview: ReactNode;
  /** Keeps this version and discards the other. */
  choice?: Choice;
}

interface ConflictLayoutProps extends PropsWithChildren {
  message: string;
  versions: Version[];
  /** The choice that discards nothing. */
  mainChoice: Choice;
}

/** A landscape phone shows the versions side by side, and every choice in the footer. */
export function ConflictLayout({
  message,
  versions,
  mainChoice,
  children,
}: ConflictLayoutProps): ReactElement {
  const { isLandscape, isTablet } = useScreenLayout();
  const isSideBySide = isLandscape && !isTablet;
  const [mine, theirs] = versions;
  const footerChoices = isSideBySide ? [mine.choice, mainChoice, theirs.choice] : [mainChoice];

  return (
    <>
      <SheetBody>
        <View style={styles.group}>
          <AppText color="textBody">{message}</AppText>
          {children}
          <View style={[styles.group, isSideBySide && styles.row]}>
            {versions.map(({ side, updatedAt, preview, choice }) => (
              <VersionCard
                key={side}
                side={side}
                updatedAt={updatedAt}
                style={isSideBySide && styles.column}
              >
                {preview}
                {choice && !isSideBySide && <Button {...choice} style={styles.cardButton} />}
              </VersionCard>
            ))}
          </View>
        </View>
      </SheetBody>
      <Footer>
        <View style={[styles.group, styles.row]}>
          {compact(footerChoices).map((choice) => (
            <Button key={choice.label} {...choice} style={styles.column} />
          ))}
        </View>
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  cardButton: { minHeight: sizes.touchTarget },
});
