import { act } from 'expo-router/testing-library';
import { DeviceEventEmitter } from 'react-native';

import { keyListeners } from './fakeKeyEvents';
import { advanceTime } from './renderApp';

/** Presses a key of a hardware keyboard, then waits out the exit animation of any sheet. */
export async function pressKey(key: string, modifiers: { metaKey?: boolean } = {}) {
  await act(async () => {
    for (const listener of keyListeners) listener({ key, eventType: 'press', ...modifiers });
  });
  await advanceTime(300);
}

export const pressCommandKey = (key: string) => pressKey(key, { metaKey: true });

export async function pressAndroidBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime(0);
}
