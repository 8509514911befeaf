import { fireEvent, screen } from 'expo-router/testing-library';

import type { ChartContent } from '@/src/chart/model';

import { seedChart } from './chart-records';
import { createFakeServices } from './fake-services';
import { advanceTime } from './fake-timers';
import { renderApp } from './render-app';

/** Opens `content` in the Editor and returns the fake audio service. */
export async function openChart(content: ChartContent) {
  const services = createFakeServices();
  await renderApp(services, `/chart/${seedChart(services.fileStore, content)}`);
  return services.audio;
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(100);
}
