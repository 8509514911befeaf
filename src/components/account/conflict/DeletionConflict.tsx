import type { ReactElement } from 'react';

import { AppText, Button } from '@/src/components/controls';
import type { Conflict } from '@/src/sync/conflicts';

import { getExcerptRange } from './excerpts';
import { VersionCard } from './VersionCard';
import { VersionExcerpt } from './VersionExcerpt';

interface DeletionConflictProps {
  conflict: Conflict;
  onDelete: () => void;
}

/** This device edited the chart and another deleted it. */
export function DeletionConflict({ conflict, onDelete }: DeletionConflictProps): ReactElement {
  const { mine, theirs } = conflict;
  return (
    <>
      <AppText color="textBody">
        You changed this chart here, but it was deleted on another device. Keep yours to bring it
        back everywhere.
      </AppText>
      <VersionCard side="mine" updatedAt={mine.updatedAt}>
        <VersionExcerpt
          content={mine.content}
          range={getExcerptRange(0, mine.content.measureOrder.length)}
        />
      </VersionCard>
      <VersionCard side="theirs" updatedAt={theirs.updatedAt}>
        <AppText color="textSecondary">Deleted</AppText>
        <Button label="Delete here too" variant="destructive" onPress={onDelete} />
      </VersionCard>
    </>
  );
}
