import { formatCount } from '@/src/chart/text';

const MAX_MESSAGE_COUNT = 30;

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
    listMessages() {
      const allMessages = [...messages, ...Array.from(countedWarnings.values(), formatWarning)];
      const hiddenCount = allMessages.length - MAX_MESSAGE_COUNT;
      if (hiddenCount <= 0) return allMessages;
      const summary = `And ${formatCount(hiddenCount, 'more warning')}.`;
      return [...allMessages.slice(0, MAX_MESSAGE_COUNT), summary];
    },
  };
}

function formatWarning({ noun, outcome, count }: CountedWarning): string {
  return `${formatCount(count, noun)} ${count === 1 ? 'was' : 'were'} ${outcome}.`;
}
