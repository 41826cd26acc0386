import Slider from '@react-native-community/slider';
import { selectionAsync } from 'expo-haptics';
import { StyleSheet, View } from 'react-native';

import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';

interface Props {
  label: string;
  range: { min: number; max: number; step: number };
  value: number;
  onChange(value: number): void;
}

export function SliderField({ label, range, value, onChange }: Props) {
  const { colors } = useTheme();
  const fractionDigits = Number.isInteger(range.step) ? 0 : 1;
  const valueText = value.toFixed(fractionDigits);

  function handleValueChange(nativeValue: number) {
    // The native sliders report single-precision floats, such as 1.6000000238.
    const nextValue = Number(nativeValue.toFixed(fractionDigits));
    if (nextValue === value) return;
    void selectionAsync();
    onChange(nextValue);
  }

  return (
    <View style={styles.row}>
      <AppText variant="label" aria-hidden style={styles.label}>
        {label}
      </AppText>
      <Slider
        aria-label={label}
        accessibilityLabel={label}
        aria-valuetext={valueText}
        minimumValue={range.min}
        maximumValue={range.max}
        step={range.step}
        value={value}
        onValueChange={handleValueChange}
        tapToSeek
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.cardBorder}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
      <AppText variant="label" color={colors.secondaryText} aria-hidden style={styles.value}>
        {valueText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  label: { minWidth: 96 },
  slider: { flex: 1, minWidth: 120, height: TOUCH_TARGET_SIZE },
  value: { minWidth: 32, textAlign: 'right' },
});
