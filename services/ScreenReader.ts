import type { View } from 'react-native';

/** VoiceOver or TalkBack. */
export interface ScreenReader {
  isEnabled(): boolean;
  /** Calls `listener` when `isEnabled` changes. Returns the function that removes it. */
  addListener(listener: () => void): () => void;
  focusView(view: View): void;
}
