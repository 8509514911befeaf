import { capitalize } from 'es-toolkit';
import { useState, type ReactElement } from 'react';

import { addHairpins, isHairpinSpanValid } from '@/src/chart/edits/hairpins';
import { areOverlapping, listHairpinSpans } from '@/src/chart/hairpin-spans';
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

import { HAIRPIN_TYPES, type HairpinDraft } from './hairpin-drafts';
import { describeHairpins, HAIRPIN_NAMES } from './messages';
import { SpanPicker } from './SpanPicker';

const TYPE_SEGMENTS = HAIRPIN_TYPES.map((type) => ({
  value: type,
  label: capitalize(HAIRPIN_NAMES[type]),
}));

interface HairpinFormProps {
  initialDraft: HairpinDraft;
  onClose: () => void;
}

export function HairpinForm({ initialDraft, onClose }: HairpinFormProps): ReactElement {
  const store = useEditorStore();
  const { createId } = useServices();
  // A snapshot: `span` holds measure indexes, which content from sync could invalidate.
  const [content] = useState(() => store.getState().content);
  const [type, setType] = useState(initialDraft.type);
  const [span, setSpan] = useState(initialDraft.span);
  const { id } = initialDraft;
  const isValid = isHairpinSpanValid(content, span);
  const replacedSpans = listHairpinSpans(content).filter(
    (other) => other.hairpin.id !== id && areOverlapping(other, span),
  );

  function saveHairpin(): void {
    const input = { id: id ?? createId(), type, span };
    store.getState().applyEdit('Hairpin', (chart) => addHairpins(chart, [input]));
    onClose();
  }

  return (
    <>
      <SheetHeader title="Dynamics" leading={<SheetAction label="Cancel" onPress={onClose} />} />
      <SheetBody>
        <SegmentedControl
          label="Hairpin type"
          textVariant="chip"
          segments={TYPE_SEGMENTS}
          value={type}
          onChange={setType}
        />
        <SpanPicker content={content} span={span} onChange={setSpan} />
      </SheetBody>
      <Footer>
        {!isValid && <Banner tone="error" message="The end must come after the start." />}
        {isValid && replacedSpans.length > 0 && (
          <Banner message={`This replaces ${describeHairpins(replacedSpans)}.`} />
        )}
        <Button
          label={`${id ? 'Save' : 'Add'} ${HAIRPIN_NAMES[type]}`}
          isDisabled={!isValid}
          onPress={saveHairpin}
        />
      </Footer>
    </>
  );
}
