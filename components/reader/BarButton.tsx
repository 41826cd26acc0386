import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';

interface Props {
  label: string;
  icon: IconName;
  isIconTrailing?: boolean;
  /** The button is disabled when this is undefined. */
  onPress?(): void;
}

export function BarButton({ label, icon, isIconTrailing, onPress }: Props) {
  return (
    <Touchable
      aria-label={label}
      disabled={!onPress}
      onPress={onPress}
      style={[styles.button, isIconTrailing && styles.reversed]}
    >
      <Icon name={icon} size={18} />
      <AppText variant="label" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.bar,
  },
  reversed: { flexDirection: 'row-reverse' },
  label: { flexShrink: 1 },
});
