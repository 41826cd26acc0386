import { StyleSheet, View, type ViewProps } from 'react-native';

import { BORDER_WIDTH, RADIUS } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

/** The rounded surface of headers, navigation and toolbars. */
export function FloatingBar({ style, ...viewProps }: ViewProps) {
  const { colors } = useTheme();
  const surfaceStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.cardBorder,
    boxShadow: `0 4px 14px ${colors.shadow}`,
  };
  return <View {...viewProps} style={[styles.bar, surfaceStyle, style]} />;
}

const styles = StyleSheet.create({
  bar: { borderRadius: RADIUS.bar, borderWidth: BORDER_WIDTH },
});
