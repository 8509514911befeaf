import type { CreateId, TimeSig } from '@/src/chart/model';
import { TIME_SIGS } from '@/src/chart/time-signatures';
import { compact, uniq } from 'es-toolkit';
import { buildImportResult } from '../import-chart';
import { assertInputSize } from '../import-limits';
import { findMostFrequent, type Meter } from '../import-meter';
import { ImportError, type ImportResult } from '../import-result';
import { createWarningCollector, type WarningCollector } from '../import-warnings';
import { readAnnotations, reportUnappliedDirections, type HeadedSystem } from './annotations';
import { listBars } from './bars';
import { hasBeatBars, joinBeatBars } from './beat-bars';
import { parseTempo } from './headers';
import { readLegend } from './legend';
import { splitLines } from './lines';
import { getOpeningMeter, readMeasures } from './measures';
import { expandReferences } from './references';
import { applyRepeats, type AnnotatedSystem } from './repeats';
import { groupSystems, type TabDocument } from './systems';
import { assignVoices } from './voices';

/** The tempo of a tab that states none, by beat unit. */
const DEFAULT_BPMS = { 4: 100, 8: 200 };

interface DrumTabOptions {
  /** Replaces the time signature that the tab states or implies, in each measure that fits it. */
  timeSig?: TimeSig;
}

/** Reads a plain-text drum tab. Throws an ImportError that names the cause when `text` has none. */
export function importDrumTab(
  text: string,
  createId: CreateId,
  options: DrumTabOptions = {},
): ImportResult {
  assertInputSize('text', text.length);
  const document = groupSystems(splitLines(text));
  const textLines = listTextLines(document);
  const warnings = createWarningCollector();
  const voices = assignVoices(document.systems, readLegend(textLines), warnings);
  if (voices.size === 0) throw new ImportError(describeMissingDrums(document));

  warnings.addCount('guitar or bass line', 'left out', document.guitarRowCount);
  reportUnappliedDirections(textLines, warnings);
  const annotations = readAnnotations(document);
  const forcedMeter = options.timeSig && TIME_SIGS[options.timeSig];
  const systems = addBars(
    expandReferences(annotations, warnings),
    forcedMeter ?? getOpeningMeter(document.systems),
    warnings,
  );
  const measuresByBar = readMeasures(systems, voices, forcedMeter, warnings);
  const measures = applyRepeats(measuresByBar, systems, warnings);

  const timeSig =
    options.timeSig ?? findMostFrequent(compact(measures.map((measure) => measure.timeSig)));
  const bpm = readBpm(textLines, timeSig, warnings);
  return buildImportResult(
    { title: annotations.title, timeSig, bpm, measures },
    createId,
    warnings,
  );
}

function listTextLines({ systems, closingLines }: TabDocument): string[] {
  const lines = systems.flatMap(({ linesAbove, linesBelow }) => [...linesAbove, ...linesBelow]);
  return compact([...lines, ...closingLines]);
}

function describeMissingDrums({ systems, guitarRowCount }: TabDocument): string {
  if (guitarRowCount > 0) return 'This looks like a guitar or bass tab. It has no drum rows.';
  if (systems.length > 0) {
    return 'No row of this tab names a drum. Start each row with a name such as HH, SD or BD.';
  }
  return 'Nothing here looks like a drum tab or a Groove Scribe link. A tab has one row for each drum, such as HH|x-x-x-x-|.';
}

function addBars(
  systems: readonly HeadedSystem[],
  meter: Meter,
  warnings: WarningCollector,
): AnnotatedSystem[] {
  let barsBySystem = systems.map(listBars);
  if (hasBeatBars(barsBySystem, meter)) {
    warnings.addMessage(`The barlines were read as beats, ${meter.beatCount} to a measure.`);
    barsBySystem = barsBySystem.map((bars) => joinBeatBars(bars, meter.beatCount));
  }

  let barCount = 0;
  return systems.map((system, index) => {
    const bars = barsBySystem[index];
    const firstBarIndex = barCount;
    barCount += bars.length;
    return { ...system, bars, firstBarIndex };
  });
}

function readBpm(lines: readonly string[], timeSig: TimeSig, warnings: WarningCollector): number {
  const { beatUnit } = TIME_SIGS[timeSig];
  const tempos = uniq(compact(lines.map(parseTempo)));
  if (tempos.length === 0) return DEFAULT_BPMS[beatUnit];

  if (tempos.length > 1)
    warnings.addMessage('The tempo changes in this tab. The chart has the first.');
  if (beatUnit === 8) {
    warnings.addMessage(`In ${timeSig} the tempo counts eighth notes. Raise it if it feels slow.`);
  }
  return tempos[0];
}
