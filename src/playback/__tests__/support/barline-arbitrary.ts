import fc from 'fast-check';

/** Up to seven empty measures with any repeat barlines and endings, matched or not. */
export const barlineSpecsArbitrary = fc.array(
  fc.record({
    repeatStart: fc.boolean(),
    repeatEnd: fc.boolean(),
    repeatCount: fc.integer({ min: 2, max: 3 }),
    ending: fc.constantFrom(undefined, 1, 2),
  }),
  { minLength: 1, maxLength: 7 },
);
