import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { zChartContent, zSwing } from '@/src/api/generated/zod.gen';
import type { ChartSettings } from '@/src/chart/create-chart';
import { MAX_TITLE_LENGTH } from '@/src/chart/model';
import { fitSubdivision, NOTE_LENGTH_NAMES } from '@/src/chart/subdivisions';
import { TIME_SIGS } from '@/src/chart/time-signatures';
import { Button, Footer, Section, SheetBody, TextField } from '@/src/components/controls';

import { SubdivisionPicker } from './SubdivisionPicker';
import { SwingField } from './SwingField';
import { TempoField } from './TempoField';
import { TimeSigPicker } from './TimeSigPicker';
import { titleSchema } from './title-schema';

// react-hook-form reads undefined as "use the default value", so straight time is null here.
const formSchema = zChartContent
  .pick({ timeSig: true, bpm: true, defaultSubdivision: true })
  .extend({ title: titleSchema, swing: zSwing.nullable() });

export interface ChartSettingsFormProps {
  initialSettings: ChartSettings;
  submitLabel: string;
  onSubmit: (settings: ChartSettings) => void;
  onDirtyChange: (isDirty: boolean) => void;
}

export function ChartSettingsForm({
  initialSettings,
  submitLabel,
  onSubmit,
  onDirtyChange,
}: ChartSettingsFormProps): ReactElement {
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { ...initialSettings, swing: initialSettings.swing ?? null },
    mode: 'onChange',
  });
  const {
    field: { ref: titleRef, ...title },
    fieldState: titleState,
  } = useController({ control, name: 'title' });
  const { field: timeSig } = useController({ control, name: 'timeSig' });
  const { field: bpm } = useController({ control, name: 'bpm' });
  const { field: subdivision } = useController({ control, name: 'defaultSubdivision' });
  const { field: swing } = useController({ control, name: 'swing' });
  const fittedSubdivision = fitSubdivision(timeSig.value, subdivision.value);

  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  const submitForm = handleSubmit((values) =>
    onSubmit({ ...values, swing: values.swing ?? undefined }),
  );

  return (
    <>
      <SheetBody>
        <TextField
          ref={titleRef}
          isInSheet
          label="Title"
          placeholder="Name your groove"
          returnKeyType="done"
          lengthLimit={MAX_TITLE_LENGTH}
          value={title.value}
          onChangeText={title.onChange}
          errorMessage={titleState.error?.message}
        />
        <Section label="Time signature">
          <TimeSigPicker value={timeSig.value} onChange={timeSig.onChange} />
        </Section>
        <Section label={`Tempo · ${NOTE_LENGTH_NAMES[TIME_SIGS[timeSig.value].beatUnit]} notes`}>
          <TempoField bpm={bpm.value} onChange={bpm.onChange} />
        </Section>
        <Section label={`Default subdivision · ${NOTE_LENGTH_NAMES[fittedSubdivision]}`}>
          <SubdivisionPicker
            timeSig={timeSig.value}
            value={fittedSubdivision}
            onChange={subdivision.onChange}
          />
        </Section>
        <Section label="Swing">
          <SwingField timeSig={timeSig.value} swing={swing.value} onChange={swing.onChange} />
        </Section>
      </SheetBody>
      <Footer>
        <Button label={submitLabel} onPress={() => void submitForm()} />
      </Footer>
    </>
  );
}
