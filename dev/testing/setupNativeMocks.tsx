import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest')
);

jest.mock('expo-key-event', () => jest.requireActual('./fakeKeyEvents'));

// expo-router's testing library installs this mock, which lacks useReducedMotion.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));

// Without measurements, FlashList renders every row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 96 }),
}));

// As on a phone, and unlike the preset's mock, a hidden Modal calls onDismiss.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { useEffect, useEffectEvent } = jest.requireActual('react');
  function Modal({ visible, onDismiss, children }: import('react-native').ModalProps) {
    const reportDismissal = useEffectEvent(() => onDismiss?.());
    useEffect(() => {
      if (!visible) reportDismissal();
    }, [visible]);
    return visible ? children : null;
  }
  return { __esModule: true, default: Modal };
});
