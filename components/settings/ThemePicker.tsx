import { selectionAsync } from 'expo-haptics';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { THEME_NAMES, THEMES, type ThemeName } from '@/constants/colors';
import { ICON_SIZE, RADIUS, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { settingsStrings } from '@/constants/strings/settings';
import { useTheme } from '@/hooks/useTheme';

interface Props {
  value: ThemeName;
  onChange(value: ThemeName): void;
}

export function ThemePicker({ value, onChange }: Props) {
  const { colors, colorScheme } = useTheme();

  function selectTheme(themeName: ThemeName) {
    void selectionAsync();
    onChange(themeName);
  }

  return (
    <View style={styles.picker}>
      <View>
        <AppText variant="rowTitle">{settingsStrings.theme}</AppText>
        <AppText variant="caption">{settingsStrings.themes[value]}</AppText>
      </View>
      <View role="radiogroup" aria-label={settingsStrings.theme} style={styles.swatches}>
        {THEME_NAMES.map((themeName) => (
          <Touchable
            key={themeName}
            role="radio"
            aria-label={settingsStrings.themes[themeName]}
            aria-checked={themeName === value}
            onPress={() => selectTheme(themeName)}
            style={styles.target}
          >
            <View
              style={[styles.swatch, { backgroundColor: THEMES[themeName][colorScheme].accent }]}
            >
              {themeName === value && (
                <Icon name="checkmark" size={ICON_SIZE.md} color={colors.inverseText} />
              )}
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  swatches: { flexDirection: 'row' },
  target: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    padding: 6,
    borderRadius: RADIUS.pill,
  },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
