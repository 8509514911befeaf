import type { Articulation, Piece } from '@/src/chart/model';

import type { AudioOutput, SampleBuffer } from './audio-output';
import { createClickBuffer } from './click-sound';
import type { Hit } from './note-hits';

type Layer = 'soft' | 'medium' | 'hard';

/** The files `<prefix>-<layer>-<take>.wav`, with takes numbered from 1. */
interface SampleSet {
  prefix: string;
  layers: readonly Layer[];
  takeCount: number;
}

const ALL_LAYERS: readonly Layer[] = ['soft', 'medium', 'hard'];
const LOUD_LAYERS: readonly Layer[] = ['medium', 'hard'];
const MIN_VELOCITIES: Readonly<Record<Layer, number>> = { soft: 0, medium: 0.55, hard: 0.85 };

const PIECE_SAMPLES: Readonly<Record<Piece, SampleSet>> = {
  kick: { prefix: 'kick', layers: ALL_LAYERS, takeCount: 2 },
  snare: { prefix: 'snare', layers: ALL_LAYERS, takeCount: 2 },
  hhClosed: { prefix: 'hh-closed', layers: ALL_LAYERS, takeCount: 2 },
  hhOpen: { prefix: 'hh-open', layers: ALL_LAYERS, takeCount: 1 },
  hhPedal: { prefix: 'hh-pedal', layers: LOUD_LAYERS, takeCount: 1 },
  ride: { prefix: 'ride', layers: ALL_LAYERS, takeCount: 1 },
  crash: { prefix: 'crash', layers: ALL_LAYERS, takeCount: 1 },
  tom1: { prefix: 'tom1', layers: ALL_LAYERS, takeCount: 1 },
  tom2: { prefix: 'tom2', layers: ALL_LAYERS, takeCount: 1 },
  tom3: { prefix: 'tom3', layers: ALL_LAYERS, takeCount: 1 },
  cowbell: { prefix: 'cowbell', layers: LOUD_LAYERS, takeCount: 1 },
};

const ARTICULATION_SAMPLES: Readonly<Partial<Record<Articulation, SampleSet>>> = {
  rim: { prefix: 'snare-rim', layers: LOUD_LAYERS, takeCount: 1 },
  buzz: { prefix: 'snare-buzz', layers: LOUD_LAYERS, takeCount: 1 },
  bell: { prefix: 'ride-bell', layers: LOUD_LAYERS, takeCount: 1 },
};

const BEAT_CLICK_HZ = 1320;
const ACCENT_CLICK_HZ = 1760;

export const SAMPLE_NAMES: readonly string[] = [
  ...Object.values(PIECE_SAMPLES),
  ...Object.values(ARTICULATION_SAMPLES),
].flatMap((set) =>
  set.layers.flatMap((layer) =>
    Array.from({ length: set.takeCount }, (_, takeIndex) => getSampleName(set, layer, takeIndex)),
  ),
);

export interface SampleBank {
  /** The velocity selects the layer, and successive calls alternate the takes. */
  selectHitSample(hit: Hit): SampleBuffer;
  getClickSample(isAccented: boolean): SampleBuffer;
}

export async function loadSampleBank(output: AudioOutput): Promise<SampleBank> {
  const entries = await Promise.all(
    SAMPLE_NAMES.map(async (name) => [name, await output.loadSample(name)] as const),
  );
  const samples = Object.fromEntries(entries);
  const beatClick = createClickBuffer(output.getContext(), BEAT_CLICK_HZ);
  const accentClick = createClickBuffer(output.getContext(), ACCENT_CLICK_HZ);
  const nextTakeIndexes = new Map<SampleSet, number>();

  return {
    selectHitSample({ piece, articulation, velocity }) {
      const set = ARTICULATION_SAMPLES[articulation] ?? PIECE_SAMPLES[piece];
      const layer = set.layers.findLast((name) => velocity >= MIN_VELOCITIES[name]);
      const takeIndex = nextTakeIndexes.get(set) ?? 0;
      nextTakeIndexes.set(set, (takeIndex + 1) % set.takeCount);
      return samples[getSampleName(set, layer ?? set.layers[0], takeIndex)];
    },
    getClickSample: (isAccented) => (isAccented ? accentClick : beatClick),
  };
}

function getSampleName(set: SampleSet, layer: Layer, takeIndex: number): string {
  return `${set.prefix}-${layer}-${takeIndex + 1}`;
}
