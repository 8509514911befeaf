import { z } from '@hono/zod-openapi';

const MAX_MEASURE_COUNT = 500;
/** The slot count of the longest measure: 7/4 in thirty-seconds. */
const MAX_SLOT_COUNT = 56;
const MAX_BEAT_COUNT = 7;
/** Hairpins span at least two slots and never overlap. */
const MAX_HAIRPIN_COUNT = (MAX_MEASURE_COUNT * MAX_SLOT_COUNT) / 2;

const elementIdSchema = z
  .string()
  .regex(/^[A-Za-z0-9-]{1,36}$/)
  .openapi('ElementId', { description: 'Identifies a measure or hairpin within its chart.' });

const slotSchema = z
  .int()
  .min(0)
  .max(MAX_SLOT_COUNT - 1)
  .openapi('Slot', { description: 'Zero-based index into the grid of a measure.' });

const timeSigSchema = z
  .enum([
    '1/4',
    '2/4',
    '3/4',
    '4/4',
    '5/4',
    '6/4',
    '7/4',
    '3/8',
    '5/8',
    '6/8',
    '7/8',
    '9/8',
    '12/8',
  ])
  .openapi('TimeSig');

// z.literal([4, 8, 16, 32]) is emitted as `enum: [4]`, so numeric enums are unions of literals.
const subdivisionSchema = z
  .union([z.literal(4), z.literal(8), z.literal(16), z.literal(32)])
  .openapi('Subdivision', { description: 'Slots per whole note.' });

const pieceSchema = z
  .enum([
    'kick',
    'snare',
    'hhClosed',
    'hhOpen',
    'ride',
    'crash',
    'tom1',
    'tom2',
    'tom3',
    'hhPedal',
    'cowbell',
  ])
  .openapi('Piece');

const articulationSchema = z
  .enum([
    'normal',
    'accent',
    'ghost',
    'flam',
    'rim',
    'accentedFlam',
    'drag',
    'diddle',
    'buzz',
    'bell',
  ])
  .openapi('Articulation');

const noteSchema = z
  .object({ piece: pieceSchema, slot: slotSchema, articulation: articulationSchema })
  .openapi('Note');

const tupletSchema = z
  .object({
    beatIndex: z
      .int()
      .min(0)
      .max(MAX_BEAT_COUNT - 1),
    slotCount: z.union([z.literal(3), z.literal(6)]),
  })
  .openapi('Tuplet', { description: 'A quarter-note beat with a triplet grid.' });

const stickingSchema = z.object({ slot: slotSchema, hand: z.enum(['R', 'L']) }).openapi('Sticking');

const measureSchema = z
  .object({
    id: elementIdSchema,
    subdivision: subdivisionSchema,
    notes: z.array(noteSchema).max(MAX_SLOT_COUNT * pieceSchema.options.length),
    repeatStart: z.boolean(),
    repeatEnd: z.boolean(),
    repeatCount: z.int().min(2).max(16),
    timeSig: timeSigSchema.optional(),
    tuplets: z.array(tupletSchema).max(MAX_BEAT_COUNT).optional(),
    stickings: z.array(stickingSchema).max(MAX_SLOT_COUNT).optional(),
    section: z.string().min(1).max(40).optional(),
    cue: z.string().min(1).max(80).optional(),
    ending: z.union([z.literal(1), z.literal(2)]).optional(),
  })
  .openapi('Measure');

// z.record has no size limit and collects the issues of all entries, which takes seconds for a
// large invalid chart. This step limits the entry count and passes on only the first invalid entry.
const measuresSchema = z.preprocess(
  (value, context) => {
    if (!(value instanceof Object) || Array.isArray(value)) return value;
    if (Object.keys(value).length > MAX_MEASURE_COUNT) {
      context.addIssue(`Too big: expected record to have <=${MAX_MEASURE_COUNT} entries`);
      return z.NEVER;
    }
    const invalidEntry = Object.entries(value).find(
      ([, entry]) => !z.validate(measureSchema, entry),
    );
    return invalidEntry ? Object.fromEntries([invalidEntry]) : value;
  },
  z.record(z.string(), measureSchema),
);

const hairpinSchema = z
  .object({
    id: elementIdSchema,
    type: z.enum(['cresc', 'dim']),
    startMeasureId: elementIdSchema,
    startSlot: slotSchema,
    endMeasureId: elementIdSchema,
    endSlot: slotSchema,
  })
  .openapi('Hairpin');

const swingSchema = z
  .object({
    subdivision: z.union([z.literal(8), z.literal(16)]),
    percent: z.int().min(0).max(50),
  })
  .openapi('Swing');

export const chartContentSchema = z
  .object({
    title: z.string().trim().min(1).max(80),
    timeSig: timeSigSchema,
    bpm: z.int().min(30).max(300),
    defaultSubdivision: subdivisionSchema,
    measureOrder: z.array(elementIdSchema).min(1).max(MAX_MEASURE_COUNT),
    measures: measuresSchema,
    hairpins: z.array(hairpinSchema).max(MAX_HAIRPIN_COUNT),
    swing: swingSchema.optional(),
  })
  .openapi('ChartContent');
