export { BEAM_COUNTS } from './beat-beams';
export { spellMeasure } from './spell-measure';
export type { BeamState, NoteValue, SpelledEvent, TupletMembership } from './types';
