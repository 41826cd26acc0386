import { selectionAsync } from 'expo-haptics';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { BORDER_WIDTH, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { READER_BACKGROUNDS, READER_PALETTES, type ReaderBackground } from '@/constants/reader';
import { readerStrings } from '@/constants/strings/reader';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

interface Props {
  value: ReaderBackground;
  onChange(value: ReaderBackground): void;
}

export function BackgroundPicker({ value, onChange }: Props) {
  const { colors } = useTheme();
  const selectedStyle = { boxShadow: `0 0 0 2px ${colors.surface}, 0 0 0 4px ${colors.accent}` };

  return (
    <View role="radiogroup" aria-label={readerStrings.settings.background} style={styles.row}>
      {READER_BACKGROUNDS.map((background) => (
        <Touchable
          key={background}
          role="radio"
          aria-checked={background === value}
          onPress={() => {
            void selectionAsync();
            onChange(background);
          }}
          style={[
            styles.swatch,
            { backgroundColor: READER_PALETTES[background].page, borderColor: colors.cardBorder },
            background === value && selectedStyle,
          ]}
        >
          <AppText
            variant="label"
            color={READER_PALETTES[background].text}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {readerStrings.settings.backgrounds[background]}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, marginTop: SPACING.xs },
  swatch: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    borderWidth: BORDER_WIDTH,
  },
});
