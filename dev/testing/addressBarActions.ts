import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime, pressControl } from './renderApp';

export const getAddressButton = () => screen.getByRole('button', { name: /^Edit address/ });

/** From the Browser, replaces the address with `text` and submits it. */
export async function enterAddress(text: string) {
  await pressControl(/^Edit address/);
  fireEvent.changeText(screen.getByLabelText('Address'), text);
  fireEvent(screen.getByLabelText('Address'), 'submitEditing');
  await advanceTime(0);
}
