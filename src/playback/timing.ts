import type { Swing, TimeSig } from '@/src/chart/model';
import { getBeatTicks, TICKS_PER_WHOLE, type GridSlot } from '@/src/chart/slot-grid';
import { TIME_SIGS } from '@/src/chart/time-signatures';

/** `bpm` counts the beat unit of the chart's time signature, whatever a measure's own is. */
export function getSecondsPerTick(chartTimeSig: TimeSig, bpm: number): number {
  return 60 / bpm / getBeatTicks(chartTimeSig);
}

/** Returns the swing that applies to `slot`: none in a triplet beat, and only sixteenths in x/8. */
export function getSlotSwing(
  swing: Swing | undefined,
  timeSig: TimeSig,
  slot: GridSlot,
): Swing | undefined {
  if (slot.isTriplet || swing?.subdivision === TIME_SIGS[timeSig].beatUnit) return undefined;
  return swing;
}

/**
 * Maps a written tick to the tick at which it sounds. The first note of each pair lengthens by
 * `swing.percent` and the second shortens as much: at 33% on eighths, 240 becomes 319.2.
 */
export function applySwing(tick: number, swing: Swing | undefined): number {
  if (!swing) return tick;
  const pairTicks = (2 * TICKS_PER_WHOLE) / swing.subdivision;
  const offsetTicks = tick % pairTicks;
  return tick + (Math.min(offsetTicks, pairTicks - offsetTicks) * swing.percent) / 100;
}
