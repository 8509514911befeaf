import type { ReactElement } from 'react';

import { AppText } from '@/src/components/controls';
import type { Conflict, ConflictChoice } from '@/src/sync/conflicts';

import { ConflictLayout } from './ConflictLayout';
import { getExcerptRange } from './excerpts';
import { VersionExcerpt } from './VersionExcerpt';

interface DeletionConflictProps {
  conflict: Conflict;
  onChoose: (choice: ConflictChoice) => void;
}

/** This device edited the chart and another deleted it. */
export function DeletionConflict({ conflict, onChoose }: DeletionConflictProps): ReactElement {
  const { mine, theirs } = conflict;
  const range = getExcerptRange(0, mine.content.measureOrder.length);
  return (
    <ConflictLayout
      message="You changed this chart here, but it was deleted on another device. Keep yours to bring it back everywhere."
      versions={[
        {
          side: 'mine',
          updatedAt: mine.updatedAt,
          preview: <VersionExcerpt content={mine.content} range={range} />,
        },
        {
          side: 'theirs',
          updatedAt: theirs.updatedAt,
          preview: <AppText color="textSecondary">Deleted</AppText>,
          choice: {
            label: 'Delete here too',
            variant: 'destructive',
            onPress: () => onChoose('theirs'),
          },
        },
      ]}
      mainChoice={{ label: 'Keep mine', onPress: () => onChoose('mine') }}
    />
  );
}
