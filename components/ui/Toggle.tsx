import { Switch } from 'react-native';

import { WHITE } from '@/constants/colors';
import { useTheme } from '@/hooks/useTheme';

interface Props {
  /** Read by screen readers. */
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

export function Toggle({ label, value, onChange, disabled }: Props) {
  const { colors } = useTheme();
  return (
    <Switch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      thumbColor={WHITE}
      trackColor={{ true: colors.accent, false: colors.fieldBorder }}
      ios_backgroundColor={colors.fieldBorder}
    />
  );
}
