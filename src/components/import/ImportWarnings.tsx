import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, Sheet, SheetAction, SheetBody, SheetHeader } from '@/src/components/controls';
import { spacing } from '@/src/theme';

interface WarningsProps {
  /** Has at least one entry. */
  warnings: readonly string[];
}

export function WarningList({ warnings }: WarningsProps): ReactElement {
  return (
    <View style={styles.list}>
      {warnings.map((warning) => (
        <Banner key={warning} message={warning} />
      ))}
    </View>
  );
}

/** Shows the first warning, and all of them in a sheet. */
export function WarningSummary({ warnings }: WarningsProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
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
          <WarningList warnings={warnings} />
        </SheetBody>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
