import { act, screen, within } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { SheetScrollView } from '@/components/ui/SheetScrollView';
import { advanceTime, pressControl, renderApp, type TestApp } from '@/dev/testing/renderApp';

let app: TestApp;

beforeEach(async () => {
  app = await renderApp();
});

async function openNewFolderSheet() {
  await pressControl('Library', 'tab');
  await pressControl('Folders');
  await pressControl('New Folder');
}

describe('with a screen reader', () => {
  beforeEach(() => act(() => app.services.screenReader.setEnabled(true)));

  it('still offers Undo after half a minute', async () => {
    const action = { label: 'Undo', onPress() {} };
    act(() => app.stores.toast.getState().showToast({ message: 'Deleted', action }));

    await advanceTime(30_000);

    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  it('returns the focus to the control that opened the first of several sheets', async () => {
    await openNewFolderSheet();
    const { focusedViews } = app.services.screenReader;
    focusedViews.length = 0;

    await pressControl('Dismiss');

    expect(focusedViews.map(({ props }) => props.accessibilityLabel)).toEqual(['Folders']);
  });
});

it("scrolls a sheet's footer with its field when the keyboard leaves little room", async () => {
  const keyboardState = { isVisible: true, height: Dimensions.get('window').height - 180 };
  jest.mocked(useKeyboardState).mockImplementation((select) => select?.(keyboardState as never));

  await openNewFolderSheet();

  const scrollView = screen.UNSAFE_getByType(SheetScrollView);
  expect(within(scrollView).getByRole('button', { name: 'Create' })).toBeOnTheScreen();
});
