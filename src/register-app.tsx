import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { ServicesContext } from '@/src/context/services-context';
import type { Services } from '@/src/services/services';

const routeContext = require.context('../app');

/** Starts the app on `services`. `overlay` is drawn above every screen, for a service that has a view. */
export function registerApp(services: Services, overlay?: ReactNode): void {
  function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routeContext} />
        {overlay}
      </ServicesContext>
    );
  }

  registerRootComponent(App);
}
