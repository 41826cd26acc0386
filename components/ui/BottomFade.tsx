import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useFloatingBarOffset } from '@/hooks/useBottomBarInset';
import { useTheme } from '@/hooks/useTheme';

/** Fades out the content that would otherwise show in the gap under a floating bar. */
export function BottomFade() {
  const [, color] = useTheme().colors.backdrop;
  const height = useFloatingBarOffset() + SPACING.xxxl;
  return <LinearGradient colors={[`${color}00`, color, color]} style={[styles.fade, { height }]} />;
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
