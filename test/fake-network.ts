import type { Network } from '@/src/services/network';

export interface FakeNetwork extends Network {
  emitReconnection(): void;
}

export function createFakeNetwork(): FakeNetwork {
  const listeners = new Set<() => void>();
  return {
    subscribeToReconnection(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitReconnection: () => listeners.forEach((listener) => listener()),
  };
}
