import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PickerField } from '@/components/ui/PickerField';
import { Sheet } from '@/components/ui/Sheet';
import { SliderField } from '@/components/ui/SliderField';
import {
  LINE_SPACING_RANGE,
  LINE_WIDTH_RANGE,
  READER_FONTS,
  TEXT_SIZE_RANGE,
} from '@/constants/reader';
import { readerStrings } from '@/constants/strings/reader';
import { useOverlay } from '@/hooks/useOverlay';
import { useAppStore, useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import { resolveBackground } from '@/lib/reader/readerStyle';
import { DEFAULT_READER_SETTINGS } from '@/lib/records/preferences';

import { BackgroundPicker } from './BackgroundPicker';

const strings = readerStrings.settings;
const FONT_OPTIONS = READER_FONTS.map((font) => ({ value: font, label: strings.fonts[font] }));
const SLIDERS = [
  { setting: 'textSize', range: TEXT_SIZE_RANGE },
  { setting: 'lineSpacing', range: LINE_SPACING_RANGE },
  { setting: 'lineWidth', range: LINE_WIDTH_RANGE },
] as const;

interface Props {
  /** Shows the effect of the settings when no article is open behind the sheet. */
  sample?: ReactNode;
  onClose(): void;
}

export function ReaderSettingsSheet({ sample, onClose }: Props) {
  const overlay = useOverlay(onClose);
  const { colorScheme } = useTheme();
  const settings = useAppStore('preferences', (state) => state.reader);
  const { updateReaderSettings } = useStores().preferences.getState();

  return (
    <Sheet
      overlay={overlay}
      title={strings.title}
      hasScrim={sample !== undefined}
      action={{
        label: strings.reset,
        onPress: () => updateReaderSettings(DEFAULT_READER_SETTINGS),
      }}
    >
      {sample}
      <PickerField
        label={strings.font}
        options={FONT_OPTIONS}
        value={settings.font}
        onChange={(font) => updateReaderSettings({ font })}
      />
      <BackgroundPicker
        value={resolveBackground(settings, colorScheme)}
        onChange={(background) => updateReaderSettings({ background })}
      />
      <View>
        {SLIDERS.map(({ setting, range }) => (
          <SliderField
            key={setting}
            label={strings[setting]}
            range={range}
            value={settings[setting]}
            onChange={(value) => updateReaderSettings({ [setting]: value })}
          />
        ))}
      </View>
    </Sheet>
  );
}
