import { useRef, type ReactNode } from 'react';
import { ScrollView, TextInput, View, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/layout';

interface Props {
  isKeyboardVisible: boolean;
  contentStyle: ViewStyle;
  children: ReactNode;
}

/** The scrolling part of a sheet. Keeps the focused field in view when the keyboard shrinks it. */
export function SheetScrollView({ isKeyboardVisible, contentStyle, children }: Props) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function revealFocusedField() {
    if (!isKeyboardVisible || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: top - SPACING.xs, animated: false })
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      onLayout={revealFocusedField}
    >
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
