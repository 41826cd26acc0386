import { StyleSheet } from 'react-native';

import { RADIUS, TOUCH_TARGET_SIZE } from '@/constants/layout';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  color?: string;
  iconSize?: number;
}

export function IconButton({ icon, label, color, iconSize, style, ...touchableProps }: Props) {
  return (
    <Touchable aria-label={label} {...touchableProps} style={[styles.button, style]}>
      <Icon name={icon} color={color} size={iconSize} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
