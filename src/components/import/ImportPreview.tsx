import { attempt } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MAX_TITLE_LENGTH, type TimeSig } from '@/src/chart/model';
import { formatCount } from '@/src/chart/text';
import { TimeSigPicker } from '@/src/components/chart-settings/TimeSigPicker';
import { titleSchema } from '@/src/components/chart-settings/title-schema';
import { ScreenHeader, Section, TextField, useToast } from '@/src/components/controls';
import { Staff } from '@/src/components/staff/Staff';
import { AudioFailureBanner } from '@/src/components/transport';
import { usePlayer, usePlayhead } from '@/src/context/player-context';
import { useServices } from '@/src/context/services-context';
import type { ImportResult } from '@/src/formats/import-result';
import { importSource, type ImportFormat, type ImportSource } from '@/src/formats/import-source';
import { useBackButton } from '@/src/hooks/useBackButton';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import { spacing } from '@/src/theme';

import { ImportActions } from './ImportActions';
import { ImportTempo } from './ImportTempo';
import { WarningList, WarningSummary } from './ImportWarnings';
import { panelStyles } from './panel-styles';

const PLAYBACK_KEY = 'import';

const FORMAT_NAMES: Readonly<Record<ImportFormat, string>> = {
  chartFile: 'Flamacue chart',
  drumTab: 'Drum tab',
  grooveScribe: 'Groove Scribe',
  midi: 'MIDI file',
};

interface ImportPreviewProps {
  source: ImportSource;
  initialResult: ImportResult;
  onBack: () => void;
}

export function ImportPreview({ source, initialResult, onBack }: ImportPreviewProps): ReactElement {
  const [result, setResult] = useState(initialResult);
  const [title, setTitle] = useState(initialResult.content.title);
  const [chosenBpm, setChosenBpm] = useState<number>();
  const { createId } = useServices();
  const showToast = useToast();
  const player = usePlayer();
  const playhead = usePlayhead(PLAYBACK_KEY);
  const { isLandscape, isTablet } = useScreenLayout();
  useBackButton(true, onBack);

  const content = { ...result.content, bpm: chosenBpm ?? result.content.bpm };
  const parsedTitle = titleSchema.safeParse(title);
  const lengthText = formatCount(result.content.measureOrder.length, 'measure');

  function changeBpm(bpm: number): void {
    player.stop();
    setChosenBpm(bpm);
  }

  function changeTimeSig(timeSig: TimeSig): void {
    player.stop();
    // Shorter measures can take a tab without barlines over the measure limit.
    const [error, newResult] = attempt<ImportResult, Error>(() =>
      importSource(source, createId, timeSig),
    );
    if (error) showToast(error.message);
    else setResult(newResult);
  }

  const Warnings = isTablet ? WarningList : WarningSummary;
  const staff = <Staff content={content} playhead={playhead} />;
  return (
    <>
      <ScreenHeader
        title="Preview"
        subtitle={`${FORMAT_NAMES[source.format]} · ${content.timeSig} · ${lengthText}`}
        onBack={onBack}
      />
      <View style={panelStyles.columns}>
        {isLandscape && staff}
        <View style={isLandscape ? panelStyles.sidePanel : panelStyles.fill}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            style={!isLandscape && styles.topPanel}
            contentContainerStyle={panelStyles.content}
          >
            <View style={styles.row}>
              <View style={panelStyles.fill}>
                <TextField
                  label="Title"
                  value={title}
                  onChangeText={setTitle}
                  errorMessage={parsedTitle.error?.issues[0].message}
                  lengthLimit={MAX_TITLE_LENGTH}
                  returnKeyType="done"
                />
              </View>
              <ImportTempo bpm={content.bpm} onChange={changeBpm} />
            </View>
            {source.format === 'drumTab' && (
              <Section label="Time signature">
                <TimeSigPicker value={content.timeSig} onChange={changeTimeSig} />
              </Section>
            )}
            {result.warnings.length > 0 && <Warnings warnings={result.warnings} />}
          </ScrollView>
          {!isLandscape && staff}
          <AudioFailureBanner />
          <ImportActions
            content={{ ...content, title: title.trim() }}
            playbackKey={PLAYBACK_KEY}
            canAdd={parsedTitle.success}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  topPanel: { flexGrow: 0, maxHeight: '55%' },
  row: { flexDirection: 'row', gap: spacing.sm },
});
