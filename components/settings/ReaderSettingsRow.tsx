import { useState } from 'react';

import { ReaderSettingsSheet } from '@/components/reader/settings/ReaderSettingsSheet';
import { ListRow } from '@/components/ui/ListRow';
import { readerStrings } from '@/constants/strings/reader';
import { useAppStore } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import { resolveBackground } from '@/lib/reader/readerStyle';

import { ReaderSample } from './ReaderSample';

const strings = readerStrings.settings;

export function ReaderSettingsRow() {
  const { colorScheme } = useTheme();
  const settings = useAppStore('preferences', (state) => state.reader);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const backgroundName = strings.backgrounds[resolveBackground(settings, colorScheme)];

  return (
    <>
      <ListRow
        icon="text"
        title={strings.title}
        subtitle={[strings.fonts[settings.font], settings.textSize, backgroundName].join(', ')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ReaderSettingsSheet
          sample={<ReaderSample key={settings.font} settings={settings} />}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
