import { registerRootComponent } from 'expo';
import { Fragment } from 'react';

import AppRoutes from './AppRoutes';
import { setServices } from './services/serviceRegistry';
import { ServicesContext } from './services/ServicesContext';

/**
 * Starts the app with the services of one entry point.
 *
 * @param {import('./services/interfaces').Services} services
 * @param {import('react').ComponentType<import('react').PropsWithChildren>} [Wrapper] Rendered
 *   around the routes.
 */
export function registerApp(services, Wrapper = Fragment) {
  setServices(services);

  function App() {
    return (
      <ServicesContext value={services}>
        <Wrapper>
          <AppRoutes />
        </Wrapper>
      </ServicesContext>
    );
  }

  registerRootComponent(App);
}
