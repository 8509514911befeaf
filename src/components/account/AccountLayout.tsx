import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Card, Footer, Row } from '@/src/components/controls';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import { sizes, spacing } from '@/src/theme';

const MAX_TWO_COLUMN_WIDTH = 960;

interface AccountLayoutProps extends PropsWithChildren {
  heading: ReactElement;
  notice?: ReactNode;
  mainAction?: ReactElement;
}

/** In landscape `children` are a second column. Only a portrait phone pins `mainAction`. */
export function AccountLayout({
  heading,
  notice,
  mainAction,
  children,
}: AccountLayoutProps): ReactElement {
  const { isLandscape, isTablet } = useScreenLayout();
  const isActionPinned = !isLandscape && !isTablet;
  const hasTwoColumns = isLandscape && children !== undefined;
  const groupStyle = [styles.group, hasTwoColumns && styles.column];
  // The second column has no room left on a phone.
  const isLinkInFirstColumn = isLandscape && !isTablet;

  return (
    <>
      <ScrollView contentContainerStyle={!isActionPinned && styles.centered}>
        <View style={[styles.content, hasTwoColumns && styles.twoColumns]}>
          <View style={groupStyle}>
            {heading}
            {notice}
            {mainAction && !isActionPinned && <View style={styles.action}>{mainAction}</View>}
            {isLinkInFirstColumn && <AboutLink />}
          </View>
          <View style={groupStyle}>
            {children}
            {!isLinkInFirstColumn && <AboutLink />}
          </View>
        </View>
      </ScrollView>
      {mainAction && isActionPinned && <Footer>{mainAction}</Footer>}
    </>
  );
}

function AboutLink(): ReactElement {
  return (
    <Card>
      <Row
        icon={Info}
        label="About Flamacue"
        hasChevron
        onPress={() => router.navigate('/about')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center' },
  content: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
  },
  twoColumns: { maxWidth: MAX_TWO_COLUMN_WIDTH, flexDirection: 'row', gap: spacing.xxl },
  group: { gap: spacing.xl },
  column: { flex: 1, justifyContent: 'center', gap: spacing.lg },
  action: { gap: spacing.sm },
});
