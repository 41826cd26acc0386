import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { getTint, useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  size?: number;
  color?: string;
}

export function IconDisc({ icon, size = 32, color }: Props) {
  const { colors } = useTheme();
  const iconColor = color ?? colors.accent;
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: getTint(iconColor) }]}>
      <Icon name={icon} size={size / 2} color={iconColor} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
