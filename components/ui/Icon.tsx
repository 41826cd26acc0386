import Ionicons from '@expo/vector-icons/Ionicons';

import { ICON_SIZE } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

export function Icon({ name, size = ICON_SIZE.lg, color }: Props) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={color ?? colors.text} aria-hidden />;
}
