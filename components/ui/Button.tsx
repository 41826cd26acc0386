import { ActivityIndicator, StyleSheet } from 'react-native';

import { BORDER_WIDTH, ICON_SIZE, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE, MAX_FONT_SCALE } from '@/constants/typography';
import { getTint, useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  label: string;
  variant?: 'primary' | 'secondary' | 'destructive';
  icon?: IconName;
  /** Shows a spinner in place of the icon and ignores presses. */
  isBusy?: boolean;
  /** For bars: less padding, and limited text scaling. */
  isCompact?: boolean;
  /** Shows only the icon. Screen readers still read `label`. */
  isLabelHidden?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isBusy,
  isCompact,
  isLabelHidden,
  onPress,
  style,
  ...touchableProps
}: Props) {
  const { colors } = useTheme();
  const fillColor = variant === 'destructive' ? colors.destructive : colors.accent;
  const isFilled = variant !== 'secondary';
  const labelColor = isFilled ? colors.inverseText : colors.text;
  const surfaceStyle = isFilled
    ? { backgroundColor: fillColor, boxShadow: `0 4px 10px ${getTint(fillColor)}` }
    : { borderWidth: BORDER_WIDTH, borderColor: colors.cardBorder };

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      {...touchableProps}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, isCompact && styles.compact, surfaceStyle, style]}
    >
      {isBusy && <ActivityIndicator color={labelColor} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} size={ICON_SIZE.md} color={labelColor} />}
      {!isLabelHidden && (
        <AppText
          variant="rowTitle"
          color={labelColor}
          isCentered
          maxFontSizeMultiplier={isCompact ? MAX_BAR_FONT_SCALE : MAX_FONT_SCALE}
          style={[styles.label, isCompact && styles.compactLabel]}
        >
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.bar,
  },
  compact: { paddingHorizontal: SPACING.lg, gap: SPACING.xs },
  label: { flexShrink: 1 },
  compactLabel: { fontSize: 15 },
});
