import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildChart } from './chart-builders';
import { seedChart } from './chart-records';
import { createFakeConnection, createFakeServer } from './fake-server';
import { createFakeServices } from './fake-services';
import { renderApp } from './render-app';

export const EMAIL = 'ana.silva@example.com';

export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(() => jest.advanceTimersByTimeAsync(300));
}

export async function renderGuest({ chartCount = 0 } = {}) {
  const server = createFakeServer();
  const connection = createFakeConnection(server);
  const googleSignIn = { requestIdToken: jest.fn(async () => `dev:${EMAIL}`) };
  const services = {
    ...createFakeServices(),
    backup: { serverUrl: '', googleSignIn, httpAdapter: connection.adapter },
  };
  const chartIds = Array.from({ length: chartCount }, () =>
    seedChart(services.fileStore, buildChart()),
  );
  await renderApp(services, '/account');
  return { server, connection, googleSignIn, chartIds, fileStore: services.fileStore };
}
