import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, Sheet, SheetAction, SheetBody, SheetHeader } from '@/src/components/controls';
import { spacing } from '@/src/theme';

interface ImportWarningsProps {
  warnings: readonly string[];
}

/** Shows the first warning, and all of them in a sheet. */
export function ImportWarnings({ warnings }: ImportWarningsProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  if (warnings.length === 0) return null;

  const moreAction = { label: `${warnings.length - 1} more`, onPress: () => setIsOpen(true) };
  return (
    <>
      <Banner message={warnings[0]} action={warnings.length > 1 ? moreAction : undefined} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <SheetHeader
          title="What changed"
          trailing={<SheetAction label="Done" isPrimary onPress={() => setIsOpen(false)} />}
        />
        <SheetBody>
          <View style={styles.list}>
            {warnings.map((warning) => (
              <Banner key={warning} message={warning} />
            ))}
          </View>
        </SheetBody>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
