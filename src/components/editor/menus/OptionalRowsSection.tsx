import type { ReactElement } from 'react';

import { Card, Section, SwitchRow } from '@/src/components/controls';
import { useEditor } from '@/src/context/editor-context';

import { useGrid } from '../state/grid-context';
import { GRID_ROWS, isRowUsed, OPTIONAL_ROWS } from '../state/grid-rows';

export function OptionalRowsSection(): ReactElement {
  const content = useEditor((state) => state.content);
  const rows = useGrid((state) => state.rows);
  const setRowVisible = useGrid((state) => state.setRowVisible);

  return (
    <Section label="More rows">
      <Card>
        {OPTIONAL_ROWS.map((row) => {
          const isUsed = isRowUsed(content, row);
          return (
            <SwitchRow
              key={row}
              label={GRID_ROWS[row].name}
              description={isUsed ? 'Shown because this chart uses it' : undefined}
              isOn={rows.includes(row)}
              isDisabled={isUsed}
              onChange={(isOn) => setRowVisible(row, isOn)}
            />
          );
        })}
      </Card>
    </Section>
  );
}
