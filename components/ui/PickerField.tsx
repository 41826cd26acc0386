import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { BORDER_WIDTH, ICON_SIZE, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { FONT_FAMILY } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** The system picker styled as a field: a wheel that expands on iOS, a popup elsewhere. */
export function PickerField<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const hasWheel = Platform.OS === 'ios';
  const valueLabel = options.find((option) => option.value === value)?.label;

  const summary = (
    <View style={styles.summary} aria-hidden>
      <AppText variant="label" color={colors.secondaryText}>
        {label}
      </AppText>
      <AppText variant="rowTitle" numberOfLines={1} style={styles.value}>
        {valueLabel}
      </AppText>
      <Icon name="chevron-expand" size={ICON_SIZE.sm} color={colors.secondaryText} />
    </View>
  );

  return (
    <View style={[styles.field, { borderColor: colors.fieldBorder }]}>
      {hasWheel ? (
        <Touchable
          aria-label={label}
          aria-valuetext={valueLabel}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        >
          {summary}
        </Touchable>
      ) : (
        summary
      )}
      {(isExpanded || !hasWheel) && (
        <Picker
          accessibilityLabel={label}
          prompt={label}
          selectedValue={value}
          onValueChange={(nextValue) => onChange(nextValue)}
          itemStyle={{ color: colors.text, fontFamily: FONT_FAMILY.medium }}
          style={!hasWheel && styles.popupTarget}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} value={option.value} label={option.label} />
          ))}
        </Picker>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { borderRadius: RADIUS.field, borderWidth: BORDER_WIDTH },
  summary: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  value: { flex: 1, textAlign: 'right' },
  popupTarget: { position: 'absolute', width: '100%', height: '100%', opacity: 0.01 },
});
