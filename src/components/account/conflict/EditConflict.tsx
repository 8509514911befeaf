import { useState, type ReactElement } from 'react';

import type { Conflict, ConflictChoice } from '@/src/sync/conflicts';

import { diffCharts, listDifferingIndexes, SIDES, type Side } from './chart-diff';
import { ConflictLayout } from './ConflictLayout';
import { describeDiff } from './descriptions';
import { ExcerptPager } from './ExcerptPager';
import { listExcerpts } from './excerpts';
import { VersionExcerpt } from './VersionExcerpt';

interface EditConflictProps {
  versions: Record<Side, Conflict['mine']>;
  onChoose: (choice: ConflictChoice) => void;
}

/** Both devices edited the chart. */
export function EditConflict({ versions, onChoose }: EditConflictProps): ReactElement {
  const [requestedIndex, setRequestedIndex] = useState(0);
  const { mine, theirs } = versions;
  const diff = diffCharts(mine.content, theirs.content);
  const excerpts = listExcerpts(diff.measures, {
    mine: mine.content.measureOrder.length,
    theirs: theirs.content.measureOrder.length,
  });
  // A newer version with fewer differences can arrive while the sheet is open.
  const excerptIndex = Math.min(requestedIndex, excerpts.length - 1);

  return (
    <ConflictLayout
      message={`This chart was also changed on another device. ${describeDiff(diff)}`}
      versions={SIDES.map((side) => ({
        side,
        updatedAt: versions[side].updatedAt,
        preview: (
          <VersionExcerpt
            content={versions[side].content}
            range={excerpts[excerptIndex][side]}
            differingIndexes={listDifferingIndexes(diff, side)}
            differingSettingKeys={diff.settingKeys}
          />
        ),
        choice: { label: `Keep ${side}`, variant: 'secondary', onPress: () => onChoose(side) },
      }))}
      mainChoice={{ label: 'Keep both', onPress: () => onChoose('both') }}
    >
      {excerpts.length > 1 && (
        <ExcerptPager index={excerptIndex} count={excerpts.length} onChange={setRequestedIndex} />
      )}
    </ConflictLayout>
  );
}
