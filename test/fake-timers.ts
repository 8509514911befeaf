import { act } from '@testing-library/react-native';

/** Advances Jest's fake timers and applies the React updates that they cause. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
