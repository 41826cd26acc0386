import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { THEMES } from '@/constants/colors';
import { useTheme } from '@/hooks/useTheme';

import { ArticleActionButton } from './ArticleActionButton';
import type { ArticleAction } from './useArticleActions';

const ACTION_WIDTH = 76;

interface Props {
  actions: ArticleAction[];
  /** True from the start of a swipe. Changing it to false closes the row. */
  isSwiped: boolean;
  onSwipeStart(): void;
  onClosed(): void;
  children: ReactNode;
}

export function SwipeableRow({ actions, isSwiped, onSwipeStart, onClosed, children }: Props) {
  const { colors, colorScheme } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const backgroundColors: Record<ArticleAction['name'], string> = {
    favorite: colors.notebook,
    move: THEMES.sky[colorScheme].accent,
    delete: colors.destructive,
  };

  useEffect(() => {
    if (!isSwiped) return;
    const swipeable = swipeableRef.current;
    return () => swipeable?.close();
  }, [isSwiped]);

  // A closed row renders no buttons, which keeps scrolling cheap and them out of the focus order.
  const renderActions = () => (
    <View style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}>
      {isSwiped &&
        actions.map((action) => (
          <View
            key={action.name}
            style={[styles.action, { backgroundColor: backgroundColors[action.name] }]}
          >
            <ArticleActionButton
              action={action}
              color={colors.inverseText}
              onPress={() => {
                onClosed();
                action.onPress();
              }}
            />
          </View>
        ))}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={actions.length > 0}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={onSwipeStart}
      onSwipeableWillOpen={onSwipeStart}
      onSwipeableClose={onClosed}
      childrenContainerStyle={{ backgroundColor: colors.row }}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: { flex: 1 },
});
