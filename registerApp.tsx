import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';

import { StoresContext } from '@/hooks/useStores';
import type { Services } from '@/services/Services';
import { ServicesContext } from '@/services/ServicesContext';
import { createStores } from '@/store/createStores';

/** Starts the app on the given services. Each entry point calls this once. */
export function registerApp(services: Services): void {
  const routes = require.context('./app');
  const stores = createStores(services);

  function App() {
    return (
      <ServicesContext value={services}>
        <StoresContext value={stores}>
          <ExpoRoot context={routes} />
        </StoresContext>
      </ServicesContext>
    );
  }

  registerRootComponent(App);
}
