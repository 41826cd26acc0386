import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Keyboard, Platform } from 'react-native';

import {
  convertStory,
  emitMessage,
  emitPageEvent,
  emitReaderEvent,
  getExtractionRequestId,
  getLiveWebView,
  openPage,
} from '@/dev/testing/appActions';
import { startListening } from '@/dev/testing/fakeKeyEvents';
import { STORY_URL } from '@/dev/testing/fixtures';
import { pressCommandKey, pressKey } from '@/dev/testing/keyboardActions';
import { advanceTime, pressControl, renderApp, type TestApp } from '@/dev/testing/renderApp';
import type { Shortcut } from '@/lib/shortcuts/findShortcut';

let app: TestApp;

beforeEach(async () => {
  app = await renderApp();
});

const emitPageShortcut = (shortcut: Shortcut) =>
  emitMessage(getLiveWebView(app), { type: 'shortcut', shortcut }, STORY_URL);

describe('in the Browser', () => {
  beforeEach(() => openPage(app));

  it('converts the page', async () => {
    await pressCommandKey('KeyE');

    expect(getExtractionRequestId(getLiveWebView(app))).toBeDefined();
  });

  it('reloads the page', async () => {
    await pressCommandKey('KeyR');

    expect(getLiveWebView(app).reload).toHaveBeenCalledTimes(1);
  });

  it('goes back in the page history first', async () => {
    await emitPageEvent(app, 'onLoad', { canGoBack: true });

    await pressCommandKey('BracketLeft');

    expect(getLiveWebView(app).goBack).toHaveBeenCalledTimes(1);
  });

  it('ignores shortcuts under a sheet', async () => {
    await pressControl('Page options');

    await pressCommandKey('KeyR');

    expect(getLiveWebView(app).reload).not.toHaveBeenCalled();
  });

  if (Platform.OS === 'ios') {
    it('closes a sheet with Escape', async () => {
      await pressControl('Page options');

      await pressKey('Escape');

      expect(screen.queryByText(STORY_URL)).toBeNull();
    });
  }
});

describe('a shortcut that a website reports', () => {
  beforeEach(() => openPage(app));

  it('never converts, even when it is repeated', async () => {
    await emitPageShortcut('convert');
    await advanceTime(3_000);
    await emitPageShortcut('convert');

    expect(getExtractionRequestId(getLiveWebView(app))).toBeUndefined();
  });

  it('leaves a pending Undo in place', async () => {
    const onExpire = jest.fn();
    act(() => app.stores.toast.getState().showToast({ message: 'Deleted', onExpire }));

    await emitPageShortcut('convert');

    expect(onExpire).not.toHaveBeenCalled();
  });

  it('cannot close the Browser', async () => {
    await emitPageShortcut('back');

    expect(screen.getByRole('button', { name: 'Convert' })).toBeOnTheScreen();
  });

  it('cannot close the address editor', async () => {
    await pressCommandKey('KeyL');

    await emitPageShortcut('escape');

    expect(screen.getByLabelText('Address')).toBeOnTheScreen();
  });

  it('cannot interrupt the load of a typed address', async () => {
    await pressCommandKey('KeyL');
    fireEvent.changeText(screen.getByLabelText('Address'), 'other.example');
    fireEvent(screen.getByLabelText('Address'), 'submitEditing');

    await emitPageShortcut('back');

    expect(getLiveWebView(app).goBack).not.toHaveBeenCalled();
  });

  it('cannot keep reopening the address editor', async () => {
    await emitPageShortcut('address');
    await pressControl('Cancel');

    await emitPageShortcut('address');

    expect(screen.queryByLabelText('Address')).toBeNull();
  });
});

describe('in the Reader', () => {
  beforeEach(() => convertStory(app));

  it('opens Find from its document', async () => {
    await emitReaderEvent(app, { type: 'shortcut', shortcut: 'find' });

    expect(screen.getByLabelText('Find in Article')).toBeOnTheScreen();
  });

  it('passes no shortcut to the Browser under it', async () => {
    await pressCommandKey('KeyR');

    expect(getLiveWebView(app).reload).not.toHaveBeenCalled();
  });
});

describe('after a field loses the focus, the key listener', () => {
  const getField = () => screen.getByLabelText('Address or search');

  beforeEach(() => {
    fireEvent(getField(), 'focus');
    fireEvent(getField(), 'blur');
    startListening.mockClear();
  });

  it('takes the focus back', async () => {
    await advanceTime(1_000);

    expect(startListening).toHaveBeenCalledTimes(1);
  });

  it('leaves the focus to a field that takes it', async () => {
    fireEvent(getField(), 'focus');

    await advanceTime(1_000);

    expect(startListening).not.toHaveBeenCalled();
  });

  it('waits until the on-screen keyboard has closed', async () => {
    jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
    await advanceTime(1_000);
    expect(startListening).not.toHaveBeenCalled();

    act(() => DeviceEventEmitter.emit('keyboardDidHide'));
    await advanceTime(1_000);

    expect(startListening).toHaveBeenCalledTimes(1);
  });
});
