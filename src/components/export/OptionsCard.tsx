import type { ReactElement } from 'react';

import { Card, SwitchRow } from '@/src/components/controls';
import { useSettings } from '@/src/context/settings-context';

import { exportSettings } from './export-settings';
import { PAGE_OPTIONS } from './page-options';

export function OptionsCard(): ReactElement {
  const [settings, updateSettings] = useSettings(exportSettings);
  return (
    <Card>
      {PAGE_OPTIONS.map(({ key, ...rowProps }) => (
        <SwitchRow
          key={key}
          {...rowProps}
          isOn={settings[key]}
          onChange={(isOn) => updateSettings({ [key]: isOn })}
        />
      ))}
    </Card>
  );
}
