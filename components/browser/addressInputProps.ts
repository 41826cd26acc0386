import type { TextInputProps } from 'react-native';

export const ADDRESS_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  // Also keeps typed addresses out of the keyboard's learned words.
  autoCorrect: false,
  enterKeyHint: 'go',
  // Unlike `url`, this keyboard has a space bar for searches.
  keyboardType: 'web-search',
} satisfies TextInputProps;
