import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, type ViewProps } from 'react-native';

import { BORDER_WIDTH, RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

// The end points of a 155° gradient.
const GRADIENT_START = { x: 0.27, y: 0 };
const GRADIENT_END = { x: 0.73, y: 1 };

interface Props extends ViewProps {
  /** Turn off for a card of ListRows, which bring their own padding. */
  isPadded?: boolean;
}

export function Card({ isPadded = true, style, ...viewProps }: Props) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      {...viewProps}
      colors={[colors.cardStart, colors.cardEnd]}
      start={GRADIENT_START}
      end={GRADIENT_END}
      style={[
        styles.card,
        isPadded && styles.padded,
        { borderColor: colors.cardBorder, boxShadow: `0 1px 4px ${colors.shadow}` },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: BORDER_WIDTH, overflow: 'hidden' },
  padded: { padding: SPACING.lg, gap: SPACING.md },
});
