import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderRouter } from 'expo-router/testing-library';

import { ServicesContext } from '@/src/context/services-context';
import type { Services } from '@/src/services/services';

/** Renders the real routes on `services`, with default device settings and fake timers. */
export async function renderApp(services: Services, initialUrl = '/') {
  await AsyncStorage.clear();
  const app = renderRouter('app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await act(() => jest.advanceTimersByTimeAsync(100));
  return app;
}
