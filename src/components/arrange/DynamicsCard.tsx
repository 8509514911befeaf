import { capitalize } from 'es-toolkit';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { removeHairpin } from '@/src/chart/edits/hairpins';
import {
  areOverlapping,
  getRangeSpan,
  getSpanRange,
  listHairpinSpans,
} from '@/src/chart/hairpin-spans';
import { formatRange } from '@/src/chart/measure-range';
import { Card, IconButton, Row } from '@/src/components/controls';
import { useEditor, useSelectedRange } from '@/src/context/editor-context';
import { spacing } from '@/src/theme';

import { ActionTiles } from './ActionTiles';
import { listHairpinActions, type HairpinDraft } from './hairpin-drafts';
import { HAIRPIN_ICONS } from './hairpin-icons';
import { HAIRPIN_NAMES } from './messages';

interface DynamicsCardProps {
  onOpenDraft: (draft: HairpinDraft) => void;
}

/** Lists the hairpins that touch the selected measure, and offers to add one. */
export function DynamicsCard({ onOpenDraft }: DynamicsCardProps): ReactElement {
  const content = useEditor((state) => state.content);
  const applyEdit = useEditor((state) => state.applyEdit);
  const selectedSpan = getRangeSpan(content, useSelectedRange());
  const spans = listHairpinSpans(content).filter((span) => areOverlapping(span, selectedSpan));

  return (
    <>
      {spans.length > 0 && (
        <Card>
          {spans.map(({ hairpin: { id, type }, ...span }) => (
            <View key={id} style={styles.hairpin}>
              <View style={styles.summary}>
                <Row
                  icon={HAIRPIN_ICONS[type]}
                  label={capitalize(HAIRPIN_NAMES[type])}
                  description={formatRange(getSpanRange(span))}
                  onPress={() => onOpenDraft({ id, type, span })}
                />
              </View>
              <IconButton
                icon={Trash2}
                iconSize={20}
                color="error"
                label={`Remove ${HAIRPIN_NAMES[type]}`}
                onPress={() => applyEdit('Remove hairpin', (chart) => removeHairpin(chart, id))}
              />
            </View>
          ))}
        </Card>
      )}
      <ActionTiles
        actions={listHairpinActions(selectedSpan, (name) => `Add ${name}`, onOpenDraft)}
        isCompact
      />
    </>
  );
}

const styles = StyleSheet.create({
  hairpin: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  summary: { flex: 1 },
});
