import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import { createFakeAppWindow } from '@/dev/fakes/createFakeAppWindow';
import { createFakeCastService } from '@/dev/fakes/createFakeCastService';
import { createFakeCoreServices } from '@/dev/fakes/createFakeCoreServices';
import { createFakeScreenReader } from '@/dev/fakes/createFakeScreenReader';
import { StoresContext } from '@/hooks/useStores';
import { ServicesContext } from '@/services/ServicesContext';
import { createStores } from '@/store/createStores';

import { createFakeVideo } from './createFakeVideo';
import { createFakeWebView } from './createFakeWebView';

export function createTestServices() {
  return {
    ...createFakeCoreServices(),
    ...createFakeVideo(),
    ...createFakeWebView(),
    appWindow: createFakeAppWindow(),
    castService: createFakeCastService(),
    screenReader: createFakeScreenReader(),
  };
}

/** Launches the whole app on Home, with fake timers. Pass earlier services to relaunch. */
export async function renderApp(services = createTestServices()) {
  const stores = createStores(services);

  function Providers({ children }: { children: ReactNode }) {
    return (
      <ServicesContext value={services}>
        <StoresContext value={stores}>{children}</StoresContext>
      </ServicesContext>
    );
  }

  renderRouter('./app', { wrapper: Providers });
  await advanceTime(0);
  return { services, stores };
}

export type TestApp = Awaited<ReturnType<typeof renderApp>>;

/** Advances the fake timers, and settles the promises and renders that follow. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses a control, then waits out the exit animation of any sheet that this closes. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const control = screen.getByRole(role, { name });
  await act(async () => void fireEvent.press(control));
  await advanceTime(300);
}
