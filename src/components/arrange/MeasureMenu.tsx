import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatRange } from '@/src/chart/measure-range';
import { Section, Sheet, SheetBody } from '@/src/components/controls';
import { useSelectedRange } from '@/src/context/editor-context';
import { spacing } from '@/src/theme';

import { ActionTiles } from './ActionTiles';
import { ArrangeSheets, type SheetRequest } from './ArrangeSheets';
import { DetailTiles } from './DetailTiles';
import { DynamicsCard } from './DynamicsCard';
import { EditSheetHeader } from './EditSheetHeader';
import { LimitBanner } from './LimitBanner';
import { RepeatCard } from './RepeatCard';
import { SectionChips } from './SectionChips';
import { useMeasureActions } from './useMeasureActions';

/** The height of the menu of a plain measure. */
const MIN_HEIGHT = 620;
/** A longer menu scrolls, and leaves this much of the window to the staff. */
const STAFF_CLEARANCE = 220;

interface MeasureMenuProps {
  isOpen: boolean;
  onClose: () => void;
}

export function MeasureMenu({ isOpen, onClose }: MeasureMenuProps): ReactElement {
  const [request, setRequest] = useState<SheetRequest | null>(null);

  function openSheet(newRequest: SheetRequest): void {
    onClose();
    setRequest(newRequest);
  }

  return (
    <>
      <Sheet isOpen={isOpen} onClose={onClose}>
        <MenuContent onOpenSheet={openSheet} onClose={onClose} />
      </Sheet>
      <ArrangeSheets request={request} onClose={() => setRequest(null)} />
    </>
  );
}

interface MenuContentProps {
  onOpenSheet: (request: SheetRequest) => void;
  onClose: () => void;
}

function MenuContent({ onOpenSheet, onClose }: MenuContentProps): ReactElement {
  const range = useSelectedRange();
  const actions = useMeasureActions(onClose);
  const maxHeight = Math.max(MIN_HEIGHT, useWindowDimensions().height - STAFF_CLEARANCE);
  const reorder = {
    label: 'Reorder',
    icon: ArrowUpDown,
    onPress: () => onOpenSheet({ name: 'reorder' }),
  };

  return (
    <View style={[styles.menu, { maxHeight }]}>
      <EditSheetHeader title={formatRange(range)} onClose={onClose} />
      <SheetBody>
        <Section label="Section">
          <SectionChips onNamed={onClose} />
        </Section>
        <View style={styles.tiles}>
          <View style={styles.mainTiles}>
            <ActionTiles actions={[actions.duplicate, actions.insert, reorder, actions.delete]} />
          </View>
          <DetailTiles
            leadingActions={[actions.copy, actions.paste]}
            onOpenTimeSig={() => onOpenSheet({ name: 'timeSig' })}
            onCueChanged={onClose}
          />
          <LimitBanner actions={[actions.insert, actions.paste]} />
        </View>
        <Section label="Repeat">
          <RepeatCard />
        </Section>
        <Section label="Dynamics">
          <DynamicsCard onOpenDraft={(draft) => onOpenSheet({ name: 'hairpin', draft })} />
        </Section>
      </SheetBody>
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { flexShrink: 1 },
  tiles: { gap: spacing.sm },
  mainTiles: { minHeight: 60 },
});
