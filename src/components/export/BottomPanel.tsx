import Files from 'lucide-react-native/icons/files';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Sheet, SheetAction, SheetBody, SheetHeader } from '@/src/components/controls';
import { useSettings } from '@/src/context/settings-context';
import { spacing } from '@/src/theme';

import { exportSettings } from './export-settings';
import { FormatsCard } from './FormatsCard';
import { OptionsCard } from './OptionsCard';
import { PAGE_OPTIONS } from './page-options';
import { ShareFooter } from './ShareFooter';
import type { PdfState } from './usePdfExport';
import type { Sharing } from './useSharing';

interface BottomPanelProps {
  pdf: PdfState;
  sharing: Sharing;
}

/** Share, and two buttons that open the other controls in sheets, for a window in portrait. */
export function BottomPanel({ pdf, sharing }: BottomPanelProps): ReactElement {
  const [settings] = useSettings(exportSettings);
  const [openSheet, setOpenSheet] = useState<'options' | 'formats' | null>(null);
  const activeOptionCount = PAGE_OPTIONS.filter(({ key }) => settings[key]).length;
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <ShareFooter pdf={pdf} sharing={sharing}>
        <View style={styles.buttons}>
          <Button
            label={activeOptionCount > 0 ? `Options · ${activeOptionCount}\u00a0on` : 'Options'}
            icon={SlidersHorizontal}
            variant="secondary"
            isCompact
            onPress={() => setOpenSheet('options')}
            style={styles.button}
          />
          <Button
            label="Other formats"
            icon={Files}
            variant="secondary"
            isCompact
            onPress={() => setOpenSheet('formats')}
            style={styles.button}
          />
        </View>
      </ShareFooter>

      <Sheet isOpen={openSheet === 'options'} onClose={closeSheet}>
        <SheetHeader
          title="PDF options"
          trailing={<SheetAction label="Done" isPrimary onPress={closeSheet} />}
        />
        <SheetBody>
          <OptionsCard />
        </SheetBody>
      </Sheet>

      <Sheet isOpen={openSheet === 'formats'} onClose={closeSheet}>
        <SheetHeader
          title="Share as"
          leading={<SheetAction label="Cancel" onPress={closeSheet} />}
        />
        <SheetBody>
          <FormatsCard sharing={sharing} onFinish={closeSheet} />
        </SheetBody>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
