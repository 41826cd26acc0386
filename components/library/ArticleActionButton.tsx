import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { ICON_SIZE } from '@/constants/layout';

import type { ArticleAction } from './useArticleActions';

/** The longest label must fit a quarter of the narrowest row. */
const MAX_FONT_SCALE = 1.1;

interface Props extends TouchableProps {
  action: Omit<ArticleAction, 'name'>;
  color: string;
}

/** An icon above a label. Shares the width of its container equally with its siblings. */
export function ArticleActionButton({ action, color, style, ...touchableProps }: Props) {
  return (
    <Touchable
      aria-label={action.label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={action.label}
      onPress={action.onPress}
      {...touchableProps}
      style={[styles.button, style]}
    >
      <Icon name={action.icon} size={ICON_SIZE.md} color={color} />
      <AppText
        variant="label"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.label}
      >
        {action.label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  label: { fontSize: 13 },
});
