import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button } from '@/src/components/controls';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import type { Conflict, ConflictChoice } from '@/src/sync/conflicts';
import { spacing } from '@/src/theme';

import { diffCharts, listDifferingIndexes, SIDES, type Side } from './chart-diff';
import { describeDiff } from './descriptions';
import { ExcerptPager } from './ExcerptPager';
import { listExcerpts } from './excerpts';
import { VersionCard } from './VersionCard';
import { VersionExcerpt } from './VersionExcerpt';

interface EditConflictProps {
  versions: Record<Side, Conflict['mine']>;
  onChoose: (choice: ConflictChoice) => void;
}

/** Both devices edited the chart. */
export function EditConflict({ versions, onChoose }: EditConflictProps): ReactElement {
  const [requestedIndex, setRequestedIndex] = useState(0);
  const { isLandscape, isTablet } = useScreenLayout();
  const isSideBySide = isLandscape && !isTablet;
  const { mine, theirs } = versions;
  const diff = diffCharts(mine.content, theirs.content);
  const excerpts = listExcerpts(diff.measures, {
    mine: mine.content.measureOrder.length,
    theirs: theirs.content.measureOrder.length,
  });
  // A newer version with fewer differences can arrive while the sheet is open.
  const excerptIndex = Math.min(requestedIndex, excerpts.length - 1);

  return (
    <>
      <AppText color="textBody">
        This chart was also changed on another device. {describeDiff(diff)}
      </AppText>
      {excerpts.length > 1 && (
        <ExcerptPager index={excerptIndex} count={excerpts.length} onChange={setRequestedIndex} />
      )}
      <View style={[styles.versions, isSideBySide && styles.row]}>
        {SIDES.map((side) => (
          <VersionCard
            key={side}
            side={side}
            updatedAt={versions[side].updatedAt}
            style={isSideBySide && styles.column}
          >
            <VersionExcerpt
              content={versions[side].content}
              range={excerpts[excerptIndex][side]}
              differingIndexes={listDifferingIndexes(diff, side)}
              differingSettingKeys={diff.settingKeys}
            />
            <Button
              label={`Keep ${side}`}
              variant="secondary"
              onPress={() => onChoose(side)}
              style={styles.choice}
            />
          </VersionCard>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  versions: { gap: spacing.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  choice: { marginTop: 'auto' },
});
