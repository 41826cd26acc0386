import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { BOTTOM_BAR_HEIGHT, RADIUS, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

interface Props extends TouchableProps {
  icon: IconName;
  caption: string;
  isHighlighted?: boolean;
}

export function OptionButton({ icon, caption, isHighlighted, ...touchableProps }: Props) {
  const { colors } = useTheme();
  const color = isHighlighted ? colors.accent : colors.secondaryText;
  return (
    <Touchable aria-label={caption} {...touchableProps} style={styles.button}>
      <Icon name={icon} color={color} />
      <AppText
        variant="caption"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.caption}
      >
        {caption}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_TARGET_SIZE,
    height: BOTTOM_BAR_HEIGHT,
    borderRadius: RADIUS.bar,
    alignItems: 'center',
    justifyContent: 'center',
  },
  caption: { fontSize: 12 },
});
