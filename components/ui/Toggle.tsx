import { Pressable, StyleSheet, Switch, View } from 'react-native';

import { WHITE } from '@/constants/colors';
import { TOUCH_TARGET_SIZE } from '@/constants/layout';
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
    <View style={styles.target}>
      {/* The system's switch is shorter than a touch target. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={StyleSheet.absoluteFill}
      />
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        style={styles.switch}
        thumbColor={WHITE}
        trackColor={{ true: colors.accent, false: colors.fieldBorder }}
        ios_backgroundColor={colors.fieldBorder}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  switch: { alignSelf: 'center' },
});
