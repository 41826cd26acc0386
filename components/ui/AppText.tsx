import { StyleSheet, Text, type TextProps } from 'react-native';

import { MAX_FONT_SCALE, TEXT_STYLES, type TextVariant } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

interface Props extends TextProps {
  variant?: TextVariant;
  /** Defaults to the secondary colour for captions, and to the text colour otherwise. */
  color?: string;
  isCentered?: boolean;
}

export function AppText({ variant = 'body', color, isCentered, style, ...textProps }: Props) {
  const { colors } = useTheme();
  const defaultColor = variant === 'caption' ? colors.secondaryText : colors.text;
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        styles.text,
        TEXT_STYLES[variant],
        { color: color ?? defaultColor },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
