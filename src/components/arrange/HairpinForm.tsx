import { capitalize } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { addHairpins, isHairpinSpanValid } from '@/src/chart/edits/hairpins';
import type { Edit } from '@/src/chart/edits/update';
import { areOverlapping, getSpanRange, listHairpinSpans } from '@/src/chart/hairpin-spans';
import {
  Banner,
  Button,
  Footer,
  SegmentedControl,
  SheetAction,
  SheetBody,
  SheetHeader,
} from '@/src/components/controls';
import { useEditorStore } from '@/src/context/editor-context';
import { useServices } from '@/src/context/services-context';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import { spacing } from '@/src/theme';

import { HAIRPIN_TYPES, type HairpinDraft } from './hairpin-drafts';
import { describeHairpins, HAIRPIN_NAMES } from './messages';
import { RangePreview } from './RangePreview';
import { SpanPicker } from './SpanPicker';

const TYPE_SEGMENTS = HAIRPIN_TYPES.map((type) => ({
  value: type,
  label: capitalize(HAIRPIN_NAMES[type]),
}));

interface HairpinFormProps {
  initialDraft: HairpinDraft;
  onCancel: () => void;
  onDone: () => void;
}

export function HairpinForm({ initialDraft, onCancel, onDone }: HairpinFormProps): ReactElement {
  const store = useEditorStore();
  const { createId } = useServices();
  // A snapshot: `span` holds measure indexes, which content from sync could invalidate.
  const [content] = useState(() => store.getState().content);
  const [type, setType] = useState(initialDraft.type);
  const [span, setSpan] = useState(initialDraft.span);
  const [id] = useState(() => initialDraft.id ?? createId());
  const { isLandscape, isTablet } = useScreenLayout();
  const isCompact = isLandscape && !isTablet;
  const addDraft: Edit = (chart) => addHairpins(chart, [{ id, type, span }]);
  const isValid = isHairpinSpanValid(content, span);
  const replacedSpans = listHairpinSpans(content).filter(
    (other) => other.hairpin.id !== id && areOverlapping(other, span),
  );

  function saveHairpin(): void {
    store.getState().applyEdit('Hairpin', addDraft);
    onDone();
  }

  const saveButton = (
    <Button
      label={`${initialDraft.id ? 'Save' : 'Add'} ${HAIRPIN_NAMES[type]}`}
      isCompact={isCompact}
      isDisabled={!isValid}
      onPress={saveHairpin}
    />
  );

  return (
    <>
      <SheetHeader
        title="Dynamics"
        leading={<SheetAction label="Cancel" onPress={onCancel} />}
        trailing={isCompact && saveButton}
      />
      {/* The sheet grows upwards, so a banner above the steppers does not move them. */}
      {!isValid && (
        <Banner tone="error" message="The end must come after the start." style={styles.banner} />
      )}
      {isValid && replacedSpans.length > 0 && (
        <Banner
          message={`This replaces ${describeHairpins(replacedSpans)}.`}
          style={styles.banner}
        />
      )}
      <SheetBody>
        {!isCompact && <RangePreview content={addDraft(content)} range={getSpanRange(span)} />}
        <SegmentedControl
          label="Hairpin type"
          textVariant="chip"
          segments={TYPE_SEGMENTS}
          value={type}
          onChange={setType}
        />
        <SpanPicker content={content} span={span} onChange={setSpan} />
      </SheetBody>
      {!isCompact && <Footer>{saveButton}</Footer>}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginTop: spacing.md },
});
