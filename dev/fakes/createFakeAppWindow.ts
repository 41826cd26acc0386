import type { AppWindow } from '@/lib/services/AppWindow';

interface FakeAppWindow extends AppWindow {
  state: { appearance: string; isCovered: boolean };
}

export function createFakeAppWindow(): FakeAppWindow {
  const state = { appearance: 'auto', isCovered: false };
  return {
    state,
    setAppearance(appearance) {
      state.appearance = appearance;
    },
    async setCoveredInSwitcher(isCovered) {
      state.isCovered = isCovered;
    },
  };
}
