import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import FoldHorizontal from 'lucide-react-native/icons/fold-horizontal';
import { useState, type ReactElement } from 'react';

import {
  AppText,
  Card,
  IconButton,
  Sheet,
  SheetAction,
  SheetBody,
  SheetHeader,
  StepperRow,
  SwitchRow,
} from '@/src/components/controls';
import { useSettings } from '@/src/context/settings-context';

import { PAGE_TURN_HINT } from './PageTurnHint';
import { SIZE_PERCENT_LIMITS, stageSettings } from './stage-settings';

export function DisplayButton(): ReactElement {
  const [{ sizePercent, isCompact }, updateSettings] = useSettings(stageSettings);
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);

  return (
    <>
      <IconButton
        icon={ALargeSmall}
        iconSize={26}
        label="Display"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={closeSheet}>
        <SheetHeader
          title="Display"
          trailing={<SheetAction label="Done" isPrimary onPress={closeSheet} />}
        />
        <SheetBody>
          <Card>
            <StepperRow
              icon={ALargeSmall}
              title="Notation size"
              label="notation size"
              {...SIZE_PERCENT_LIMITS}
              step={20}
              value={sizePercent}
              formatValue={(percent) => `${percent}%`}
              onChange={(percent) => updateSettings({ sizePercent: percent })}
            />
            <SwitchRow
              icon={FoldHorizontal}
              label="Compact"
              description="Shortens repeats and rests"
              isOn={isCompact}
              onChange={(isOn) => updateSettings({ isCompact: isOn })}
            />
          </Card>
          <AppText variant="description" color="textSecondary">
            {PAGE_TURN_HINT}
          </AppText>
        </SheetBody>
      </Sheet>
    </>
  );
}
