export type PaperSize = 'a4' | 'letter';

/** In points, rounded to the integers that Android's print framework requires. */
export const PAPER_SIZES: Readonly<Record<PaperSize, { width: number; height: number }>> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};
