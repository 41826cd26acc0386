import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';
import type { View } from 'react-native';

import { useServices } from '@/services/ServicesContext';

function createPressRecorder() {
  let lastControlRef: RefObject<View | null> | undefined;
  return {
    recordPress: (controlRef: RefObject<View | null>) => void (lastControlRef = controlRef),
    /** Returns nothing once that control has unmounted. */
    getLastPressedControl: () => lastControlRef?.current,
  };
}

/** The default value records the controls outside every modal. */
export const PressRecorderContext = createContext(createPressRecorder());

/** Wraps a modal. On unmount, returns a screen reader to the control that was pressed to open it. */
export function FocusScope({ children }: { children: ReactNode }) {
  const { screenReader } = useServices();
  const outerRecorder = useContext(PressRecorderContext);
  const [recorder] = useState(createPressRecorder);

  useEffect(
    () => () => {
      const opener = outerRecorder.getLastPressedControl();
      if (opener && screenReader.isEnabled()) screenReader.focusView(opener);
    },
    [outerRecorder, screenReader]
  );

  return <PressRecorderContext value={recorder}>{children}</PressRecorderContext>;
}
