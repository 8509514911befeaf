export interface WarningCollector {
  /** Records a complete sentence. Duplicates are reported once. */
  addMessage: (message: string) => void;
  /**
   * Counts occurrences of one change. `noun` must form its plural with "s": three calls with
   * `('china hit', 'written as crash')` give "3 china hits were written as crash."
   */
  addCount: (noun: string, outcome: string, count?: number) => void;
  listMessages: () => string[];
}

interface CountedWarning {
  noun: string;
  outcome: string;
  count: number;
}

export function createWarningCollector(): WarningCollector {
  const messages = new Set<string>();
  const countedWarnings = new Map<string, CountedWarning>();

  return {
    addMessage(message) {
      messages.add(message);
    },
    addCount(noun, outcome, count = 1) {
      if (count === 0) return;
      const key = `${noun}\n${outcome}`;
      const previousCount = countedWarnings.get(key)?.count ?? 0;
      countedWarnings.set(key, { noun, outcome, count: previousCount + count });
    },
    listMessages: () => [...messages, ...Array.from(countedWarnings.values(), formatWarning)],
  };
}

function formatWarning({ noun, outcome, count }: CountedWarning): string {
  return count === 1 ? `1 ${noun} was ${outcome}.` : `${count} ${noun}s were ${outcome}.`;
}
